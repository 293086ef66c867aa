import { useEffect, useMemo } from 'react';
import type { RadarPicture } from '../../state/radar/picture';
import { useMap } from '../map/useMap';
import { flatnessOf } from '../map/view';
import { RadarScene } from './radarScene';
import { isBehindStorm, pickInAir, underEye } from './sampling';
import { kmBehind, type Section } from './section';

/** A cell this near a section is of the storm that it cuts. */
const ON_SECTION_KM = 6;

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
      isCovered: (point, view) =>
        flatnessOf(view) < 0.5 &&
        (section
          ? kmBehind(section, underEye(view), point) > 0
          : isBehindStorm(picture, view, point, (map.groundHeightM(point) ?? 0) / 1000)),
      isWalledOff:
        section &&
        ((point) =>
          flatnessOf(map.view) < 0.5 &&
          kmBehind(section, underEye(map.view), point) > ON_SECTION_KM),
    });
    return () => map.store.setState({ pickInAir: null, isCovered: null, isWalledOff: null });
  }, [map, picture, section]);
  return null;
}
