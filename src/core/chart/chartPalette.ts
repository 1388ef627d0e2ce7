import type { MapView } from '../settings/settings';
import { PALETTES, type ThemeName } from '../theme/palette';

export interface ChartPalette {
  /** The background where there are no tiles. */
  water: string;
  /** Multiplied over the tiles to dim them. Null leaves them as they are. */
  tileTint: string | null;
  /** Anchor, rode, grid and labels. */
  ink: string;
  /** The outline that gives `ink` contrast on any background. */
  casing: string;
  safe: string;
  buffer: string;
  alarm: string;
  boat: string;
  boatOutline: string;
  track: string;
  /** From the best accuracy to the worst. */
  heat: readonly [string, string, string, string];
}

const DAY: ChartPalette = {
  water: '#E4EFF0',
  tileTint: null,
  ink: PALETTES.day.text,
  casing: PALETTES.day.surface,
  safe: '#0B7A5E',
  buffer: '#A86400',
  alarm: '#C4161C',
  boat: PALETTES.day.accent,
  boatOutline: PALETTES.day.text,
  track: '#1D5596',
  heat: ['#2FA58B', '#E0C23C', '#E57A24', '#7B3294'],
};

const DARK: ChartPalette = {
  water: '#0A1B2C',
  tileTint: '#2A3F55',
  ink: PALETTES.dark.text,
  casing: PALETTES.dark.background,
  safe: PALETTES.dark.safe,
  buffer: PALETTES.dark.caution,
  alarm: '#FF7A6E',
  boat: PALETTES.dark.accent,
  boatOutline: PALETTES.dark.background,
  track: '#A5D2FF',
  heat: ['#3CC4A4', '#F0DA5A', '#F58B33', '#C583F0'],
};

const NIGHT: ChartPalette = {
  water: PALETTES.night.background,
  tileTint: '#260000',
  ink: PALETTES.night.text,
  casing: PALETTES.night.background,
  safe: PALETTES.night.outline,
  buffer: PALETTES.night.outline,
  alarm: PALETTES.night.alarm,
  boat: PALETTES.night.accent,
  boatOutline: PALETTES.night.background,
  track: PALETTES.night.textMuted,
  heat: ['#5C0D08', '#8F1810', '#C8271B', '#FF5A48'],
};

/** Water is dark in satellite imagery, so that view takes light ink by day too. */
const CHART_PALETTES: Record<ThemeName, Record<MapView, ChartPalette>> = {
  day: { standard: DAY, satellite: { ...DARK, tileTint: '#D0D6DC' } },
  dark: { standard: DARK, satellite: { ...DARK, tileTint: '#7C8CA0' } },
  night: { standard: NIGHT, satellite: { ...NIGHT, tileTint: '#600000' } },
};

export function getChartPalette(theme: ThemeName, view: MapView = 'standard'): ChartPalette {
  return CHART_PALETTES[theme][view];
}
