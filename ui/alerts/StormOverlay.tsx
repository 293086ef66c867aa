import { keepPreviousData } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { Fragment } from 'react';
import { View } from 'react-native';
import { GROUPING_WINDOW } from '../../core/alerts/rules';
import { getStorms } from '../../core/api/alerts';
import type { Place } from '../../core/api/places';
import { SECOND } from '../../core/clock';
import type { LatLon } from '../../core/geo';
import { useTheme } from '../../state/theme';
import { useEndpoint } from '../../state/useEndpoint';
import { useNow } from '../../state/useNow';
import type { ColorRole } from '../../theme/colors';
import { Badge } from '../Badge';
import { MapLine } from '../map/MapLine';
import { MapMarker } from '../map/MapMarker';
import { useMapActive } from '../map/useMap';
import { CellMarker, CellNotice } from './CellMarker';

const WARNING_TONES: Record<string, ColorRole> = {
  'Tornado Warning': 'danger',
  'Extreme Wind Warning': 'danger',
  'Severe Thunderstorm Warning': 'temp-band',
  'Flash Flood Warning': 'observed',
};

const northmost = (ring: LatLon[]) => ring.reduce((a, b) => (b.lat > a.lat ? b : a));

/** Cells with their tracks, and the outlines of official warnings, as they stand now. */
export function StormOverlay({ place, around = place }: { place: Place; around?: LatLon }) {
  const { colors } = useTheme();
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
      {warnings.flatMap(({ id, event, outlines }) =>
        outlines.map((ring, index) => (
          <Fragment key={`${id} ${index}`}>
            <MapLine points={ring} color={colors[WARNING_TONES[event] ?? 'violet']} width={3} />
            <MapMarker at={northmost(ring)}>
              <View pointerEvents="none" className="mb-7">
                <Badge label={`NWS ${event}`} tone="strong" />
              </View>
            </MapMarker>
          </Fragment>
        )),
      )}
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
