import { keepPreviousData } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { GROUPING_WINDOW } from '../../core/alerts/rules';
import { getStorms } from '../../core/api/alerts';
import type { Place } from '../../core/api/places';
import { SECOND } from '../../core/clock';
import type { LatLon } from '../../core/geo';
import { useEndpoint } from '../../state/useEndpoint';
import { useNow } from '../../state/useNow';
import { useMapActive } from '../map/useMap';
import { CellMarker, CellNotice } from './CellMarker';
import { WarningOutlines } from './WarningOutlines';

/** Cells with their tracks, and the outlines of official warnings, as they stand now. */
export function StormOverlay({ place, around = place }: { place: Place; around?: LatLon }) {
  const now = useNow();
  const { cell: chosenId } = useLocalSearchParams<{ cell?: string }>();
  const { data } = useEndpoint(
    getStorms,
    { query: { lat: around.lat, lon: around.lon } },
    {
      enabled: useMapActive(),
      staleTime: 0,
      refetchInterval: 15 * SECOND,
      placeholderData: keepPreviousData,
    },
  );
  if (!data) return null;
  const warnings = data.warnings.filter(({ endsAt }) => Date.parse(endsAt) > now);
  const cells = data.cells.filter((cell) => now - Date.parse(cell.lastSeenAt) <= GROUPING_WINDOW);
  return (
    <>
      <WarningOutlines warnings={warnings} />
      {cells.map((cell) => (
        <CellMarker
          key={cell.id}
          cell={cell}
          offsetMin={place.utcOffsetMin}
          isChosen={cell.id === chosenId}
          onPress={() => router.setParams({ cell: cell.id === chosenId ? undefined : cell.id })}
        />
      ))}
      {chosenId && <CellNotice cellId={chosenId} cell={cells.find(({ id }) => id === chosenId)} />}
    </>
  );
}
