import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { DARK, LIGHT, PaletteContext } from '@/lib/theme/theme';

const NAVIGATION = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: LIGHT.screen } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: DARK.screen } },
};

// On the web, useColorScheme misses a change that comes before its first effect has run.
const watchScheme = (onChange: () => void) => {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
};

/** Follows the system's light or dark setting. */
export function Themed({ children }: { children: ReactNode }) {
  const isDark = useSyncExternalStore(watchScheme, Appearance.getColorScheme) === 'dark';
  return (
    <ThemeProvider value={isDark ? NAVIGATION.dark : NAVIGATION.light}>
      <StatusBar style="auto" />
      <PaletteContext value={isDark ? DARK : LIGHT}>{children}</PaletteContext>
    </ThemeProvider>
  );
}
