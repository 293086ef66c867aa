import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getTerrainPack, getTerrainTile } from '../../../core/api/terrain';
import { HOUR, SECOND } from '../../../core/clock';
import { decodeFineTile } from '../../../core/map/fineTile';
import { keyOf } from '../../../state/queryClient';
import { useServices } from '../../../state/services';
import { useDebounced } from '../../../state/useDebounced';
import { useEndpoint } from '../../../state/useEndpoint';
import { tilesOf } from '../tileRange';
import { useMap, useMapState } from '../useMap';
import { fineRangeFor } from './fineRange';

const onceAllSettled = (results: UseQueryResult<Uint8Array>[]) =>
  results.some(({ isPending }) => isPending) ? null : results.map(({ data }) => data);

/** Lays the operator's finer elevation over the bundled ground. Where it fails, that stays. */
export function FineTerrain() {
  const map = useMap();
  const { api } = useServices();
  const { data: pack } = useEndpoint(getTerrainPack, {}, { staleTime: HOUR });
  const range = useDebounced(
    useMapState(({ view }) => pack && fineRangeFor(view.camera, pack)),
    300,
  );
  const requests =
    pack && range
      ? tilesOf(range).map((tile) => ({ params: { ...tile, version: pack.version } }))
      : [];
  const loaded = useQueries({
    queries: requests.map((request) => ({
      queryKey: keyOf(getTerrainTile, request),
      queryFn: ({ signal }: { signal: AbortSignal }) =>
        api.call(getTerrainTile, request, { signal }),
      staleTime: Infinity,
      gcTime: 20 * SECOND,
    })),
    combine: onceAllSettled,
  });

  useEffect(() => {
    const tiles = loaded?.map((bytes) => (bytes?.length ? decodeFineTile(bytes) : null));
    if (tiles) map.showFine(range ? { range, tiles } : null);
  }, [map, range, loaded]);
  return null;
}
