import Ionicons from '@expo/vector-icons/Ionicons';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../state/theme';
import type { ColorRole } from '../theme/colors';

/** Weather signs that Ionicons lacks, drawn in its stroke on a grid of 24. */
const DRAWN = {
  wind: 'M3 9h9.5a2.75 2.75 0 1 0-2.6-3.6M2 13h17a3 3 0 1 0-2.8-4M5 17h9a2.25 2.25 0 1 1-2.1 3',
  hail: 'M7 14.5a4 4 0 0 1-.5-7.97a5.5 5.5 0 0 1 10.700 1A3.5 3.5 0 0 1 17.5 14.5zM7 17.5a1 1 0 1 0 .01 0M12 19.5a1 1 0 1 0 .01 0M17 17.5a1 1 0 1 0 .01 0',
  rotation: 'M3 4.5h18M5 8.5h13M8 12.5h10M11 16.5h6M10 20.5h3',
  waves: 'M2 7q2.5-3 5 0t5 0t5 0t5 0M2 12q2.5-3 5 0t5 0t5 0t5 0M2 17q2.5-3 5 0t5 0t5 0t5 0',
};

type WithOutline<Glyph> = Glyph extends `${infer Name}-outline` ? Name : never;
export type IconName = WithOutline<keyof typeof Ionicons.glyphMap> | keyof typeof DRAWN;

const isDrawn = (name: IconName): name is keyof typeof DRAWN => name in DRAWN;

interface Props {
  name: IconName;
  size?: number;
  tone?: ColorRole;
  /** For a colour outside the theme. */
  color?: string;
  filled?: boolean;
}

export function Icon({ name, size = 20, tone = 'quiet', color, filled }: Props) {
  const { colors } = useTheme();
  const ink = color ?? colors[tone];
  if (isDrawn(name)) {
    return (
      <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={DRAWN[name]}
          fill="none"
          stroke={ink}
          strokeWidth={filled ? 2.1 : 1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  }
  return <Ionicons aria-hidden name={filled ? name : `${name}-outline`} size={size} color={ink} />;
}
