import { createContext, use, useEffect } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { PALETTES, type Palette, type Scheme } from '../theme/colors';
import { usePreferences } from './preferences';

export const SchemeContext = createContext<Scheme>('light');

/** The scheme that the user's setting and the system give. The keyboard and pickers follow it. */
export function useChosenScheme(): Scheme {
  const { theme } = usePreferences();
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  useEffect(() => {
    if (Platform.OS !== 'web')
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [theme]);
  return theme === 'system' ? system : theme;
}

/** Colours as values, for what takes no class: SVG, charts, GL. */
export function useTheme(): { scheme: Scheme; colors: Palette } {
  const scheme = use(SchemeContext);
  return { scheme, colors: PALETTES[scheme] };
}
