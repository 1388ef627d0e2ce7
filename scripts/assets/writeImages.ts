import { writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { createLogoSvg } from '@core/theme/logo';
import { PALETTES } from '@core/theme/palette';

const COLORS = { lampColor: PALETTES.dark.accent, boatColor: PALETTES.dark.text };
const MONOCHROME = { lampColor: 'white', boatColor: 'white' };
const backgroundColor = PALETTES.dark.background;

/** Android masks an adaptive icon to about the central 61% of the image. */
const ADAPTIVE_MARGIN_PCT = 38;

const IMAGES = [
  { name: 'icon', sizePx: 1024, logo: { ...COLORS, backgroundColor, marginPct: 14 } },
  { name: 'adaptive-icon', sizePx: 1024, logo: { ...COLORS, marginPct: ADAPTIVE_MARGIN_PCT } },
  {
    name: 'monochrome-icon',
    sizePx: 1024,
    logo: { ...MONOCHROME, marginPct: ADAPTIVE_MARGIN_PCT },
  },
  { name: 'splash-icon', sizePx: 1024, logo: { ...COLORS, marginPct: 8 } },
  { name: 'notification-icon', sizePx: 96, logo: MONOCHROME },
];

export function writeImages(): void {
  for (const { name, sizePx, logo } of IMAGES) {
    const renderer = new Resvg(createLogoSvg(logo), { fitTo: { mode: 'width', value: sizePx } });
    writeFileSync(`assets/images/${name}.png`, renderer.render().asPng());
  }
}
