import { LinearGradient } from 'expo-linear-gradient';
import { isWetCondition } from '../../core/forecast/conditions';
import type { Hour } from '../../core/forecast/outlook';
import { useTheme } from '../../state/theme';
import { RADII } from '../../theme/metrics';

/** Close enough to the card's colour that every text role keeps its contrast. */
const SKIES = {
  light: { bright: '#DCF1FD', grey: '#EAEEF3', wet: '#E1EBF5', night: '#E9E9FA' },
  dark: { bright: '#11406F', grey: '#263A56', wet: '#173A58', night: '#1E2662' },
};

function skyOf({ condition, isNight }: Hour): keyof typeof SKIES.light {
  if (isWetCondition(condition)) return 'wet';
  if (isNight) return 'night';
  return condition === 'cloudy' || condition === 'mostlyCloudy' ? 'grey' : 'bright';
}

/** Tints the top of a card with the hour's sky. */
export function SkyWash({ hour }: { hour: Hour }) {
  const { scheme, colors } = useTheme();
  return (
    <LinearGradient
      colors={[SKIES[scheme][skyOf(hour)], colors.card]}
      style={{
        position: 'absolute',
        top: 0,
        left: 0,
        right: 0,
        height: 170,
        borderRadius: RADII.card,
      }}
    />
  );
}
