import { useEffect, useState } from 'react';
import { SECOND } from '../../../core/clock';
import { MapNotice } from '../MapNotice';
import { tilesOf } from '../tileRange';
import { useMap, useMapActive, useMapState } from '../useMap';
import { groundRangeFor, loadGroundTile } from './groundTiles';

const RETRY_MS = 3 * SECOND;

/** Keeps the bundled tiles under the camera loaded. A browser fetches them, so that can fail. */
export function BaseMap() {
  const map = useMap();
  const isActive = useMapActive();
  const range = useMapState(({ view }) => groundRangeFor(view));
  const [hasFailed, setFailed] = useState(false);

  useEffect(() => {
    let isWanted = isActive && map.store.getState().base?.range !== range;
    async function load() {
      if (!isWanted) return;
      const tiles = await Promise.all(tilesOf(range).map(loadGroundTile)).catch(() => null);
      if (!isWanted) return;
      setFailed(!tiles);
      if (tiles) map.showBase({ range, tiles });
      else setTimeout(load, RETRY_MS);
    }
    void load();
    return () => {
      isWanted = false;
    };
  }, [map, range, isActive]);

  return hasFailed && <MapNotice kind="loading" title="Waiting for the map…" />;
}
