import { useEffect, useMemo } from 'react';
import type { RadarPicture } from '../../state/radar/picture';
import { useMap } from '../map/useMap';
import { flatnessOf } from '../map/view';
import { RadarScene } from './radarScene';
import { pickInAir } from './sampling';
import type { Section } from './section';

export function RadarEchoes({
  picture,
  section = null,
}: {
  picture: RadarPicture | null;
  section?: Section | null;
}) {
  const map = useMap();
  const scene = useMemo(() => new RadarScene(map), [map]);
  useEffect(() => scene.mount(), [scene]);
  useEffect(() => scene.show(picture), [scene, picture]);
  useEffect(() => scene.cut(section), [scene, section]);

  useEffect(() => {
    if (!picture) return;
    map.store.setState({
      pickInAir: (point) =>
        flatnessOf(map.view) > 0.5
          ? null
          : pickInAir(picture, section, map.view, point, (at) => map.groundHeightM(at)),
    });
    return () => map.store.setState({ pickInAir: null });
  }, [map, picture, section]);
  return null;
}
