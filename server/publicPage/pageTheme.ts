import { getChartPalette, type ChartPalette } from '@core/chart/chartPalette';
import type { MapView } from '@core/settings/settings';
import { PALETTES, type ThemeName } from '@core/theme/palette';

/** Refers to the variables of `createThemeCss`, so one drawing serves both colour schemes. */
export const CSS_CHART_PALETTE: ChartPalette = {
  ...getChartPalette('day'),
  ink: 'var(--chart-ink)',
  casing: 'var(--chart-casing)',
  safe: 'var(--chart-safe)',
  buffer: 'var(--chart-buffer)',
  alarm: 'var(--chart-alarm)',
  boat: 'var(--chart-boat)',
  boatOutline: 'var(--chart-boatOutline)',
  track: 'var(--chart-track)',
};

function formatVariables(prefix: string, colors: object): string {
  return Object.entries(colors)
    .map(([name, color]) => `--${prefix}${name}: ${color};`)
    .join(' ');
}

function formatThemeRule(theme: ThemeName, view: MapView): string {
  const pageVariables = formatVariables('', PALETTES[theme]);
  const chartVariables = formatVariables('chart-', getChartPalette(theme, view));
  return `:root { ${pageVariables} ${chartVariables} }`;
}

/** The app's day and dark palettes as CSS variables. */
export function createThemeCss(view: MapView): string {
  return `${formatThemeRule('day', view)}
@media (prefers-color-scheme: dark) { ${formatThemeRule('dark', view)} }
`;
}
