import Svg, { Circle, Text } from 'react-native-svg';
import { useTheme } from '../../state/theme';
import { MAP_COLORS } from '../../theme/mapColors';
import { FONTS } from '../../theme/typography';

const HEIGHT = 48;

interface Props {
  text: string;
  size?: number;
  /** Marks the centre with a dot, and lifts the text above it. */
  dotted?: boolean;
}

/** Text with a halo, legible over ground and weather alike. */
export function MapText({ text, size = 11, dotted }: Props) {
  const { label, halo } = MAP_COLORS[useTheme().scheme];
  const width = Math.ceil(text.length * size * 0.7) + 16;
  const type = {
    x: width / 2,
    y: HEIGHT / 2 + (dotted ? -8 : size / 3),
    fontSize: size,
    fontFamily: size > 13 ? FONTS.bold : FONTS.semibold,
    textAnchor: 'middle',
  } as const;
  return (
    <Svg aria-hidden pointerEvents="none" width={width} height={HEIGHT}>
      <Text
        {...type}
        fill="none"
        stroke={halo}
        strokeOpacity={0.72}
        strokeWidth={2.6}
        strokeLinejoin="round"
      >
        {text}
      </Text>
      <Text {...type} fill={label}>
        {text}
      </Text>
      {dotted && (
        <Circle
          cx={width / 2}
          cy={HEIGHT / 2}
          r={size / 5.5}
          fill={label}
          stroke={halo}
          strokeOpacity={0.72}
        />
      )}
    </Svg>
  );
}
