import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { MapHour, MapRun } from '../../core/api/maps';
import type { TileId } from '../../core/mercator';
import type { MapField } from '../../core/models/fields';
import type { ValueTile } from '../../core/models/valueTile';
import { useServices } from '../services';
import { isTileLoaded, loadTile, type TileAddress } from './valueTiles';

/** A field, and the tiles of it that are in view. */
export interface Cover<Range> {
  field: MapField;
  range: Range;
  ids: TileId[];
}

/** One hour of one run, with every tile there: a picture never mixes hours or runs. */
export interface ModelFrame<Range> {
  run: MapRun;
  hour: MapHour;
  fields: Partial<Record<MapField, { range: Range; tiles: ValueTile[] }>>;
}

/** A finger that is passing over an hour, or a camera over a place, asks for none of its tiles. */
const SETTLE_MS = 80;

const addressesOf = (
  { model, run }: MapRun,
  { hour }: MapHour,
  { field, ids }: Cover<unknown>,
): TileAddress[] => ids.map((id) => ({ model, run, hour, field, ...id }));

/** While a frame loads or after it fails, `frame` is the one before. `ahead` are loaded meanwhile. */
export function useModelFrame<Range>(
  run: MapRun | undefined,
  hour: MapHour | undefined,
  covers: Cover<Range>[],
  ahead: MapHour[],
) {
  const { api } = useServices();
  const query = useQuery({
    queryKey: ['model frame', run?.model, run?.run, hour, covers],
    enabled: !!run && !!hour,
    async queryFn({ signal }): Promise<ModelFrame<Range> | null> {
      if (!run || !hour) return null;
      const present = covers.filter(({ field }) => hour.fields.includes(field));
      if (!present.every((cover) => addressesOf(run, hour, cover).every(isTileLoaded))) {
        await new Promise((resume) => setTimeout(resume, SETTLE_MS));
        if (signal.aborted) return null;
      }
      const fields = present.map(async (cover) => {
        const tiles = addressesOf(run, hour, cover).map((address) => loadTile(api, address));
        return [cover.field, { range: cover.range, tiles: await Promise.all(tiles) }] as const;
      });
      return { run, hour, fields: Object.fromEntries(await Promise.all(fields)) };
    },
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });
  const [frame, setFrame] = useState<ModelFrame<Range> | null>(null);
  if (query.data && query.data !== frame) setFrame(query.data);

  const isReady = !!query.data;
  useEffect(() => {
    if (!run || !isReady) return;
    for (const next of ahead) {
      for (const cover of covers.filter(({ field }) => next.fields.includes(field))) {
        // A failure shows when that hour is reached.
        for (const address of addressesOf(run, next, cover)) loadTile(api, address).catch(() => {});
      }
    }
  }, [api, run, covers, ahead, isReady]);

  return { frame: hour ? frame : null, isReady, error: query.error, retry: query.refetch };
}
