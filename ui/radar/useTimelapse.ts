import { useState } from 'react';
import type { RadarSite } from '../../core/api/radar';
import type { Product } from '../../core/radar/codes';
import { useOnline } from '../../state/connection';
import type { Slice } from '../../state/radar/picture';
import { useRadarLoop, type RadarChoice } from '../../state/radar/useRadarLoop';
import { useRadarPicture } from '../../state/radar/useRadarPicture';
import { OVERVIEW, type Windows } from '../../state/radar/windows';
import { useDebounced } from '../../state/useDebounced';
import { useNow } from '../../state/useNow';
import { useFrameTimer } from '../map/useFrameTimer';
import { useMapActive } from '../map/useMap';
import { radarNotice } from './radarNotices';

interface Options {
  radar: RadarChoice;
  product: Product;
  slice: Slice;
  /** The detail to load. Without it, every frame is the coarse whole range. */
  windowsAround?(site: RadarSite, isPlaying: boolean): Windows;
  /** Stops at the newest frame. */
  playsOnce?: boolean;
}

/** The newest frame stays longer, so that the eye finds the end of the loop. */
const LAST_FRAME_MS = 1400;
/** A frame that is only scrubbed past is not worth its full detail. */
const REST_MS = 300;

/** The frames of a radar, which of them is on screen, and what to say about it. */
export function useTimelapse({ radar, product, slice, windowsAround, playsOnce }: Options) {
  const isActive = useMapActive();
  const query = useRadarLoop(radar, product, slice, isActive);
  const loop = query.data;
  const slots = loop?.slots ?? [];
  const [wantsToPlay, setPlaying] = useState(false);
  const isPlaying = wantsToPlay && isActive;

  // A time and not an index, since the slots move on every five minutes. Null follows the newest.
  const [chosenTime, setChosenTime] = useState<string | null>(null);
  const last = Math.max(0, slots.length - 1);
  const index = chosenTime
    ? Math.max(
        0,
        slots.findIndex(({ time }) => time >= chosenTime),
      )
    : last;
  const goTo = (to: number) => setChosenTime(to < last ? (slots[to]?.time ?? null) : null);
  const isResting = useDebounced(chosenTime, REST_MS) === chosenTime && !isPlaying;

  const windowsWhen = (playing: boolean) =>
    (loop?.site && windowsAround?.(loop.site, playing)) || OVERVIEW;
  const tiles = useRadarPicture({
    loop: query.isPlaceholderData ? undefined : loop,
    slice,
    index,
    windows: windowsWhen(true),
    sharper: isResting && isActive ? windowsWhen(false) : null,
    isPlaying,
  });

  useFrameTimer(
    isPlaying && tiles.isReady ? index : null,
    () => (index === last && playsOnce ? setPlaying(false) : goTo(index === last ? 0 : index + 1)),
    index === last && !playsOnce ? LAST_FRAME_MS : undefined,
  );

  const error = query.error ?? tiles.error;
  return {
    loop,
    slots,
    index,
    picture: tiles.picture,
    isPlaying,
    isLoading: !tiles.isReady && !error,
    notice: radarNotice({
      loop,
      frame: tiles.picture?.frame,
      isGap: tiles.isReady && !tiles.picture,
      isOnline: useOnline(),
      error,
      now: useNow(),
      retry() {
        void query.refetch();
        tiles.retry();
      },
    }),
    scrubTo(to: number) {
      setPlaying(false);
      goTo(to);
    },
    setPlaying(playing: boolean) {
      if (playing && index === last) goTo(0);
      setPlaying(playing);
    },
  };
}

export type Timelapse = ReturnType<typeof useTimelapse>;
