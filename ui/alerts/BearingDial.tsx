import Svg, { Circle, G, Path, Text } from 'react-native-svg';
import type { StormAlert } from '../../core/api/alerts';
import { toRadians } from '../../core/geo';
import { PALETTES } from '../../theme/colors';
import { FONTS } from '../../theme/typography';

const RING = 27;
/** Nearer than this, the cell leaves the ring and closes in. */
const RING_KM = 15;

const { strong, quiet, outline } = PALETTES.dark;

/** The place in the middle, the cell at its bearing, and an arrow for where it is heading. */
export function BearingDial({ alert, color }: { alert: StormAlert; color: string }) {
  const bearing = toRadians(alert.bearingDeg);
  const reach = RING * Math.min(1, alert.distanceKm / RING_KM);
  return (
    <Svg aria-hidden width={92} height={92} viewBox="-46 -46 92 92">
      <Circle r={RING} fill="none" stroke={outline} strokeOpacity={0.6} />
      <Circle r={RING / 2} fill="none" stroke={outline} strokeOpacity={0.3} />
      <Text y={-RING - 7} fill={quiet} fontSize={11} fontFamily={FONTS.bold} textAnchor="middle">
        N
      </Text>
      <G transform={`translate(${reach * Math.sin(bearing)} ${-reach * Math.cos(bearing)})`}>
        <Circle r={10} fill={color} fillOpacity={0.22} />
        <Circle r={5} fill={color} />
        {alert.motion && alert.etaMin !== null && (
          <Path
            d="M0 0V-17M-4-13L0-17L4-13"
            transform={`rotate(${alert.motion.headingDeg})`}
            fill="none"
            stroke={color}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </G>
      <Circle r={3.5} fill={strong} />
    </Svg>
  );
}
