import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useTheme } from '../state/theme';

/** Paints the action gradient behind its siblings. The parent clips it to its shape. */
export function ActionFill() {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors['action-start'], colors['action-end']]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { zIndex: -1 }]}
    />
  );
}
