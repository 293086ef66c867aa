import { useMemo, useState } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { getLightning, type Lightning } from '../../core/api/maps';
import type { Place } from '../../core/api/places';
import { MINUTE, SECOND } from '../../core/clock';
import { distanceKm, type LatLon } from '../../core/geo';
import { nearestFlash, type Flash } from '../../core/lightning';
import { formatAge } from '../../core/localTime';
import { fromWorld, toWorld } from '../../core/mercator';
import { DASH } from '../../core/units';
import { useOnline } from '../../state/connection';
import { useFormat } from '../../state/preferences';
import { useEndpoint } from '../../state/useEndpoint';
import { useNow } from '../../state/useNow';
import { NIGHT } from '../../theme/colors';
import { MapNotice } from '../map/MapNotice';
import { Reading } from '../map/Reading';
import { coverView } from '../map/tileRange';
import { useMap, useMapActive, useMapView, useTappedPoint } from '../map/useMap';
import { KeyCard } from './KeyCard';
import { FLASH_AGES, flashPaths } from './lightningPaths';
import { LivePaths } from './LivePaths';
import { isWatched, lightningNotice } from './notices';

const COVER = { minZoom: 1, maxZoom: 10, maxTiles: 40 };
/** A tap reports a flash within this share of the map's width. */
const TAP_REACH = 0.15;

const LOOKS = FLASH_AGES.map(({ fill, opacity }) => ({
  fill,
  fillOpacity: opacity,
  stroke: NIGHT.gradient[0],
  strokeOpacity: opacity ** 2,
  strokeWidth: 0.8,
  strokeLinejoin: 'round' as const,
}));

const KEY_ROWS = FLASH_AGES.map(({ shape, underMinutes }, i) => ({
  mark: <Path d={`M8 7${shape}`} {...LOOKS[i]} />,
  text: `<${underMinutes}`,
})).reverse();

function flashesOf(lightning: Lightning | undefined): Flash[] {
  const until = Date.parse(lightning?.observedUntil ?? '');
  return (
    lightning?.flashes.map(([lat, lon, age]) => ({ lat, lon, time: until - age * SECOND })) ?? []
  );
}

/** The last half hour's flashes, fading with age. */
export function LightningLayer({ place }: { place: Place }) {
  const { sharedView, terrain } = useMap();
  const { units } = useFormat();
  const view = useMapView(500);
  const now = useNow(20 * SECOND);
  const tapped = useTappedPoint();
  const isOnline = useOnline();
  const { data, error, refetch } = useEndpoint(
    getLightning,
    { params: { id: place.id }, query: coverView(view, COVER) },
    {
      enabled: useMapActive(),
      staleTime: 10 * SECOND,
      gcTime: 10 * SECOND,
      refetchInterval: ({ state }) => (state.data?.state === 'loading' ? 2 : 20) * SECOND,
    },
  );
  const [last, setLast] = useState<{ lightning: Lightning; placeId: string }>();
  if (data && data !== last?.lightning) setLast({ lightning: data, placeId: place.id });
  const lightning = last?.placeId === place.id ? last.lightning : undefined;

  const flashes = useMemo(() => flashesOf(lightning), [lightning]);
  const marks = useMemo(
    () =>
      flashes.flatMap((flash) => {
        const age =
          FLASH_AGES.filter(({ underMinutes }) => now - flash.time < underMinutes * MINUTE).length -
          1;
        const world = toWorld(flash);
        const heightKm = (terrain.heightM(world) ?? view.groundKm * 1000) / 1000;
        return age < 0 ? [] : [{ ...world, heightKm, age }];
      }),
    [flashes, now, terrain, view],
  );
  const paths = useDerivedValue(() => flashPaths(sharedView.get(), marks));

  function readingAt(point: LatLon): string {
    const flash = nearestFlash(flashes, point, TAP_REACH * view.spanKm);
    if (flash)
      return `${units.text('distance', distanceKm(flash, point))}, ${formatAge(now - flash.time)}`;
    return lightning?.state === 'current' && !error && isWatched(lightning, point)
      ? 'None near'
      : DASH;
  }

  const center = fromWorld(view.camera);
  const notice = lightningNotice({
    lightning,
    center,
    place,
    now,
    units,
    isOnline,
    error,
    retry: () => void refetch(),
  });
  return (
    <>
      <LivePaths label="Lightning flashes" paths={paths} looks={LOOKS} />
      <KeyCard
        label="Lightning legend: flashes fade over 30 minutes"
        unit="min"
        order={2}
        rows={KEY_ROWS}
      />
      {notice && <MapNotice {...notice} />}
      {tapped && <Reading order={11} label="Lightning" value={readingAt(tapped)} />}
    </>
  );
}
