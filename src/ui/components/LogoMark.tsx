import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { createLogoSvg } from '@core/theme/logo';
import { PALETTES } from '@core/theme/palette';

import { useAppTheme } from '../theme';

/** The app icon. The lamp needs a dark background, so the day theme uses the dark palette. */
export function LogoMark({ size }: { size: number }) {
  const palette = useAppTheme().name === 'night' ? PALETTES.night : PALETTES.dark;
  const svg = createLogoSvg({
    lampColor: palette.accent,
    boatColor: palette.text,
    backgroundColor: palette.surface,
    marginPct: 14,
  });
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, borderRadius: size / 4, overflow: 'hidden' }}
    >
      <SvgXml xml={svg} width={size} height={size} />
    </View>
  );
}
