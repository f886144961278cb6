import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { MD3LightTheme, Portal, ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { ThemeProvider } from 'styled-components/native';
import { DARK_THEME, LIGHT_THEME } from './tokens';

// Paper only positions the dropdown menu, which ignores taps while its mount animation runs.
const PAPER_THEME = { ...MD3LightTheme, animation: { scale: 0 } };

/** Supplies the theme that matches the phone's light or dark setting. */
export function AppThemeProvider({ children }: PropsWithChildren) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return (
    <ThemeProvider theme={theme}>
      <PaperThemeProvider theme={PAPER_THEME}>
        <StatusBar style="auto" />
        <Portal.Host>{children}</Portal.Host>
      </PaperThemeProvider>
    </ThemeProvider>
  );
}
