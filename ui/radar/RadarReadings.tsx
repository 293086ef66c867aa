import { useFormat } from '../../state/preferences';
import type { RadarPicture } from '../../state/radar/picture';
import { Reading } from '../map/Reading';
import { useMap, useTappedPoint } from '../map/useMap';
import { readingsAt } from './readings';

export function RadarReadings({ picture }: { picture: RadarPicture }) {
  const map = useMap();
  const at = useTappedPoint();
  const { units } = useFormat();
  if (!at) return null;
  const groundKm = (map.groundHeightM(at) ?? 0) / 1000;
  return readingsAt(picture, at, units, groundKm).map(([label, value], i) => (
    <Reading key={label} label={label} value={value} order={i - 10} />
  ));
}
