import { useEffect } from 'react';
import { MISSING } from '../../core/models/fields';
import { VALUE_TILE_SIZE, type ValueTile } from '../../core/models/valueTile';
import type { Loaded } from './ground/heightField';
import type { Drape } from './ground/terrain';
import { useMap } from './useMap';

const EMPTY_TILE = new Int16Array(VALUE_TILE_SIZE ** 2).fill(MISSING);

interface Props extends Loaded<ValueTile> {
  coloring: Pick<Drape, 'palette' | 'scale' | 'opacity'>;
}

/** Colours a field on the terrain, under roads and borders. One at a time; memoise the props. */
export function MapDrape({ range, tiles, coloring }: Props) {
  const map = useMap();
  useEffect(() => {
    const show = (drape: Drape | null) => {
      map.terrain.showDrape(drape);
      map.frames.report('ground');
    };
    const bytes = tiles.map((tile) => new Uint8Array((tile ?? EMPTY_TILE).buffer));
    show({ range, tiles: bytes, tileSize: VALUE_TILE_SIZE, ...coloring });
    return () => show(null);
  }, [map, range, tiles, coloring]);
  return null;
}
