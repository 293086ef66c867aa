import { useEffect } from 'react';
import { useOnline } from '../../../state/connection';
import { showError } from '../../../state/toast';
import { tilesOf } from '../tileRange';
import { useMap, useMapState } from '../useMap';
import { groundRangeFor, loadGroundTile } from './groundTiles';

/** Keeps the bundled tiles under the camera loaded. */
export function BaseMap() {
  const map = useMap();
  const range = useMapState(({ view }) => groundRangeFor(view));
  // A browser fetches the bundled files, so it may have to wait for a connection.
  const isOnline = useOnline();
  useEffect(() => {
    let isWanted = true;
    Promise.all(tilesOf(range).map(loadGroundTile)).then(
      (tiles) => isWanted && map.showBase({ range, tiles }),
      () => isWanted && isOnline && showError('This part of the map did not load.'),
    );
    return () => {
      isWanted = false;
    };
  }, [map, range, isOnline]);
  return null;
}
