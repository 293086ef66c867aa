import { useEffect } from 'react';
import { MISSING } from '../../core/models/fields';
import { VALUE_TILE_SIZE, type ValueTile } from '../../core/models/valueTile';
import type { Loaded } from '../map/ground/heightField';
import type { Drape } from '../map/ground/terrain';
import { useMap } from '../map/useMap';

const EMPTY_TILE = new Int16Array(VALUE_TILE_SIZE ** 2).fill(MISSING);

/** Colours a field on the terrain, under roads and borders. */
export function useDrape(
  picture: Loaded<ValueTile> | undefined,
  coloring: Pick<Drape, 'palette' | 'scale' | 'opacity'>,
): void {
  const map = useMap();
  useEffect(() => {
    if (!picture) return;
    const show = (drape: Drape | null) => {
      map.terrain.showDrape(drape);
      map.frames.report('ground');
    };
    const tiles = picture.tiles.map((tile) => new Uint8Array((tile ?? EMPTY_TILE).buffer));
    show({ range: picture.range, tiles, tileSize: VALUE_TILE_SIZE, ...coloring });
    return () => show(null);
  }, [map, picture, coloring]);
}
