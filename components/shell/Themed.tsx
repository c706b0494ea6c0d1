import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { DARK, LIGHT, PaletteContext } from '@/lib/theme/theme';

const NAVIGATION = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: LIGHT.screen } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: DARK.screen } },
};

/** Follows the system's light or dark setting. */
export function Themed({ children }: { children: ReactNode }) {
  const isDark = useColorScheme() === 'dark';
  return (
    <ThemeProvider value={isDark ? NAVIGATION.dark : NAVIGATION.light}>
      <StatusBar style="auto" />
      <PaletteContext value={isDark ? DARK : LIGHT}>{children}</PaletteContext>
    </ThemeProvider>
  );
}
