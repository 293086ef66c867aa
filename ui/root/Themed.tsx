import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { SchemeContext, useChosenScheme } from '../../state/theme';
import { PALETTES } from '../../theme/colors';
import { ThemeScope } from '../ThemeScope';

// Screens paint their own ground, so that a sheet shows what lies behind it.
const seeThrough = (theme: typeof DefaultTheme) => ({
  ...theme,
  colors: { ...theme.colors, background: 'transparent' },
});
const NAVIGATION_THEMES = { light: seeThrough(DefaultTheme), dark: seeThrough(DarkTheme) };

export function Themed({ children }: { children: ReactNode }) {
  const scheme = useChosenScheme();
  useEffect(() => void setBackgroundColorAsync(PALETTES[scheme].page), [scheme]);
  return (
    <SchemeContext value={scheme}>
      <ThemeProvider value={NAVIGATION_THEMES[scheme]}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <ThemeScope className="flex-1 bg-page">{children}</ThemeScope>
      </ThemeProvider>
    </SchemeContext>
  );
}
