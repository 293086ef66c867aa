import { useFormat } from '../../state/preferences';
import type { RadarPicture } from '../../state/radar/picture';
import { Reading } from '../map/Reading';
import { useTappedPoint } from '../map/useMap';
import { readingsAt } from './readings';

export function RadarReadings({ picture }: { picture: RadarPicture }) {
  const at = useTappedPoint();
  const { units } = useFormat();
  if (!at) return null;
  return readingsAt(picture, at, units).map(([label, value], i) => (
    <Reading key={label} label={label} value={value} order={i - 10} />
  ));
}
