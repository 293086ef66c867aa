import { keepPreviousData } from '@tanstack/react-query';
import { getRadarLoop } from '../../core/api/radar';
import { SECOND } from '../../core/clock';
import type { LatLon } from '../../core/geo';
import type { Product } from '../../core/radar/codes';
import { useEndpoint } from '../useEndpoint';
import type { Slice } from './picture';

/** The radar nearest a point, or the one named while it is in range. */
export interface RadarChoice extends LatLon {
  siteId?: string;
}

const POLL = { live: 20 * SECOND, filling: 3 * SECOND };

/** The timelapse's slots. While another slice or radar loads, the last answer stands in. */
export function useRadarLoop(
  { lat, lon, siteId }: RadarChoice,
  product: Product,
  slice: Slice,
  isActive: boolean,
) {
  const { kind: _kind, ...cut } = slice;
  return useEndpoint(
    getRadarLoop,
    { query: { lat, lon, siteId, product, ...cut } },
    {
      enabled: isActive,
      staleTime: POLL.filling,
      // A list kept from an earlier visit would call old frames live.
      gcTime: POLL.live,
      placeholderData: keepPreviousData,
      refetchInterval: ({ state: { data } }) =>
        data?.isFilling || data?.state === 'loading' ? POLL.filling : POLL.live,
    },
  );
}
