import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import Svg, { Path, type PathProps } from 'react-native-svg';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface Props {
  label: string;
  paths: DerivedValue<string[]>;
  /** How each path is painted. The last lies on top. */
  looks: PathProps[];
}

function LivePath({
  paths,
  index,
  look,
}: Pick<Props, 'paths'> & { index: number; look: PathProps }) {
  const shape = useAnimatedProps(() => ({ d: paths.get()[index] || 'M0 0' }));
  return <AnimatedPath {...look} animatedProps={shape} />;
}

/** SVG over the map whose shapes change on the UI thread, with no React render. */
export function LivePaths({ label, paths, looks }: Props) {
  return (
    <View role="img" aria-label={label} pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        {looks.map((look, index) => (
          <LivePath key={index} paths={paths} index={index} look={look} />
        ))}
      </Svg>
    </View>
  );
}
