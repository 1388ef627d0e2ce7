import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

/** One family per weight, because Android does not select a weight within a runtime font. */
export const FONT_FAMILIES = {
  regular: 'IBMPlexSans_400Regular',
  semiBold: 'IBMPlexSans_600SemiBold',
} as const;

export const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: IBMPlexSans_400Regular,
  [FONT_FAMILIES.semiBold]: IBMPlexSans_600SemiBold,
  ...MaterialCommunityIcons.font,
};
