import Svg, { Circle, G, Path } from 'react-native-svg';
import { toRadians } from '../../../core/geo';
import { useActivePlace } from '../../../state/places';
import { SKY } from './skyColors';

const RADIUS = 44;
/** The larger seas, as [x, y, radius]. */
const SEAS = [
  [-13, -20, 11],
  [-26, -2, 11],
  [10, -17, 8],
  [19, -4, 9],
  [33, -12, 5],
  [29, 10, 6],
  [-13, 15, 8],
];

/** The moon as it looks from the active place: south of the equator it is upside down. */
export function MoonDisc({ phaseDeg, size }: { phaseDeg: number; size: number }) {
  const isSouthern = (useActivePlace()?.lat ?? 0) < 0;
  const isWaxing = phaseDeg < 180;
  const bulge = RADIUS * Math.cos(toRadians(phaseDeg));
  const limb = `A${RADIUS} ${RADIUS} 0 0 ${Number(isWaxing)} 0 ${RADIUS}`;
  const terminator = `A${Math.abs(bulge).toFixed(2)} ${RADIUS} 0 0 ${Number(isWaxing === bulge < 0)} 0 ${-RADIUS}`;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100">
      <G transform={`rotate(${isSouthern ? 180 : 0})`}>
        <Circle r={size > 40 ? RADIUS + 2 : 50} fill={SKY.moonShadow} />
        <Path d={`M0 ${-RADIUS}${limb}${terminator}`} fill={SKY.moon} />
        {size > 40 && (
          <G opacity={0.13}>
            {SEAS.map(([x, y, r], i) => (
              <Circle key={i} cx={x} cy={y} r={r} fill={SKY.moonShadow} />
            ))}
          </G>
        )}
      </G>
    </Svg>
  );
}
