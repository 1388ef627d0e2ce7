import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { useSettings } from '@state/servicesContext';
import { THEMES, type AppTheme } from '@ui/theme';

function createNavigationTheme({ dark, palette }: AppTheme) {
  return {
    ...(dark ? DarkTheme : DefaultTheme),
    colors: {
      primary: palette.primary,
      background: palette.background,
      card: palette.surface,
      text: palette.text,
      border: palette.divider,
      notification: palette.alarmFill,
    },
  };
}

export function AppThemeProvider({ children }: { children: ReactNode }) {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'day';
  const themeSetting = useSettings().theme;
  const theme = THEMES[themeSetting === 'system' ? systemThemeName : themeSetting];
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <PaperProvider theme={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
    </PaperProvider>
  );
}
