import { vars } from 'nativewind';
import { View, type ViewProps } from 'react-native';
import { useTheme } from '../state/theme';
import { PALETTES, type Palette } from '../theme/colors';

const variablesOf = (palette: Palette) =>
  vars(Object.fromEntries(Object.entries(palette).map(([role, color]) => [`--${role}`, color])));

const VARIABLES = { light: variablesOf(PALETTES.light), dark: variablesOf(PALETTES.dark) };

/** Gives colour classes their values. A Modal needs its own, as it is drawn outside the root. */
export function ThemeScope(props: Omit<ViewProps, 'style'>) {
  return <View style={VARIABLES[useTheme().scheme]} {...props} />;
}
