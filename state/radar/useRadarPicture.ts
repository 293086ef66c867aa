import { useQueries } from '@tanstack/react-query';
import { useState } from 'react';
import type { Api } from '../../core/api/client';
import type { RadarFrame, RadarLoop } from '../../core/api/radar';
import { tileUrlFor, type TileWindow } from '../../core/radar/tileWindow';
import { queryClient } from '../queryClient';
import { useServices } from '../services';
import { RadarTile, type RadarPicture, type Slice } from './picture';
import { OVERVIEW, type Windows } from './windows';

interface Wanted {
  /** The frames of `slice`, once they are known. */
  loop: RadarLoop | undefined;
  slice: Slice;
  index: number;
  /** For every frame of the loop. */
  windows: Windows;
  /** For the frame on screen, once it shows. */
  sharper: Windows | null;
  isPlaying: boolean;
}

/** Loaded ahead of the one on screen. All at once, they would slow the next on a weak network. */
const FRAMES_AHEAD = 4;

const tileKey = (url: string) => ['radar tile', url];

const tileQuery = (api: Api, url: string, enabled: boolean) => ({
  queryKey: tileKey(url),
  queryFn: ({ signal }: { signal: AbortSignal }) => api.tile(url, { signal }),
  enabled,
  staleTime: Infinity,
  gcTime: 0,
  structuralSharing: false,
});

const urlsOf = (frame: RadarFrame | null | undefined, windows: Windows | null) =>
  frame && windows
    ? [windows.wide, windows.near].flatMap((window) => (window ? tileUrlFor(frame, window) : []))
    : [];

/** The picture to draw. While a frame loads it is the one before, and `isReady` is false. */
export function useRadarPicture({ loop, slice, index, windows, sharper, isPlaying }: Wanted) {
  const { api } = useServices();
  const [shown, setShown] = useState<RadarPicture | null>(null);
  const frames = loop?.slots.map((slot) => slot.frame) ?? [];
  const frame = frames[index];
  const isOnScreen = !!frame && shown?.frame.tileUrl === frame.tileUrl;

  // The very first picture is the coarse one, which arrives soonest.
  const whilePaused = isOnScreen ? sharper : shown ? windows : OVERVIEW;
  const wanted = isPlaying ? windows : whilePaused;
  const ahead = Array.from(
    { length: isPlaying ? FRAMES_AHEAD : 0 },
    (_, i) => frames[(index + 1 + i) % frames.length],
  );
  const needed = new Set([
    ...urlsOf(frame, wanted),
    ...ahead.flatMap((next) => urlsOf(next, windows)),
  ]);
  // A tile lives only while it is listed here, which bounds memory to one loop and one still.
  const urls = [...new Set([...needed, ...frames.flatMap((each) => urlsOf(each, windows))])];
  const results = useQueries({
    queries: urls.map((url) => tileQuery(api, url, needed.has(url))),
  });

  function pictureIn(choice: Windows | null): RadarPicture | null {
    if (!choice || !frame || !loop?.site) return null;
    const tileIn = (window: TileWindow | null) => {
      const codes = window && results[urls.indexOf(tileUrlFor(frame, window))]?.data;
      return window && codes ? new RadarTile(window, codes) : null;
    };
    const [wide, near] = [tileIn(choice.wide), tileIn(choice.near)];
    return wide && (near || !choice.near) ? { site: loop.site, frame, slice, wide, near } : null;
  }

  const next = pictureIn(wanted);
  const isNew =
    next &&
    (!isOnScreen ||
      next.wide.codes !== shown?.wide.codes ||
      next.near?.codes !== shown.near?.codes);
  const isGap = loop !== undefined && !frame;
  if (isNew) setShown(next);
  else if (isGap && shown) setShown(null);

  const failures = urls.filter((url, i) => needed.has(url) && results[i]?.error);
  return {
    picture: shown,
    isReady: isOnScreen || isGap,
    error: results[urls.indexOf(failures[0] ?? '')]?.error ?? null,
    retry: () =>
      failures.forEach((url) => void queryClient.refetchQueries({ queryKey: tileKey(url) })),
  };
}
