import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { PALETTES } from '../../theme/colors';
import { MARK } from '../../theme/mark';

export function AppMark({ size = 64 }: { size?: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={PALETTES.dark['info-wash']} />
      <Circle {...MARK.sun} />
      {MARK.threads.map((thread) => (
        <Path
          key={thread.d}
          {...thread}
          fill="none"
          strokeWidth={MARK.threadWidth}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
}
