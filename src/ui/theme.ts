import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
  type MD3Theme,
} from 'react-native-paper';

import { PALETTES, type Palette, type ThemeName } from '@core/theme/palette';

import { FONT_FAMILIES } from './fonts';

export interface AppTheme extends MD3Theme {
  name: ThemeName;
  palette: Palette;
}

export type Tone = 'neutral' | 'safe' | 'caution' | 'alarm';

const fonts = configureFonts({
  config: Object.fromEntries(
    Object.keys(MD3LightTheme.fonts).map((variant) => {
      const isBodyText = variant === 'default' || variant.startsWith('body');
      const fontFamily = isBodyText ? FONT_FAMILIES.regular : FONT_FAMILIES.semiBold;
      return [variant, { fontFamily, fontWeight: 'normal', letterSpacing: 0 }];
    }),
  ),
});

function createPaperColors(palette: Palette): MD3Theme['colors'] {
  return {
    primary: palette.primary,
    onPrimary: palette.onPrimary,
    primaryContainer: palette.accentContainer,
    onPrimaryContainer: palette.text,
    secondary: palette.primary,
    onSecondary: palette.onPrimary,
    secondaryContainer: palette.accentContainer,
    onSecondaryContainer: palette.text,
    tertiary: palette.safe,
    onTertiary: palette.background,
    tertiaryContainer: palette.safeContainer,
    onTertiaryContainer: palette.safe,
    error: palette.alarm,
    onError: palette.background,
    errorContainer: palette.alarmContainer,
    onErrorContainer: palette.alarm,
    background: palette.background,
    onBackground: palette.text,
    surface: palette.surface,
    onSurface: palette.text,
    surfaceVariant: palette.surfaceRaised,
    onSurfaceVariant: palette.textMuted,
    surfaceDisabled: palette.surfaceRaised,
    onSurfaceDisabled: palette.outline,
    outline: palette.outline,
    outlineVariant: palette.divider,
    inverseSurface: palette.text,
    inverseOnSurface: palette.background,
    inversePrimary: palette.background,
    shadow: palette.scrim,
    scrim: palette.scrim,
    backdrop: palette.scrim,
    elevation: {
      level0: 'transparent',
      level1: palette.surface,
      level2: palette.surface,
      level3: palette.surface,
      level4: palette.surfaceRaised,
      level5: palette.surfaceRaised,
    },
  };
}

function createTheme(name: ThemeName): AppTheme {
  const palette = PALETTES[name];
  const baseTheme = name === 'day' ? MD3LightTheme : MD3DarkTheme;
  return { ...baseTheme, name, palette, fonts, colors: createPaperColors(palette) };
}

export const THEMES: Record<ThemeName, AppTheme> = {
  day: createTheme('day'),
  dark: createTheme('dark'),
  night: createTheme('night'),
};

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

export function usePalette(): Palette {
  return useAppTheme().palette;
}

export function getToneColors(palette: Palette, tone: Tone) {
  if (tone === 'neutral') return { foreground: palette.text, background: palette.surfaceRaised };
  return { foreground: palette[tone], background: palette[`${tone}Container`] };
}
