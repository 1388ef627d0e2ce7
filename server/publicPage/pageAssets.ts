import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

import type { MapView } from '@core/settings/settings';
import { createLogoSvg } from '@core/theme/logo';
import { PALETTES } from '@core/theme/palette';

import { createThemeCss } from './pageTheme';

function compileBrowserFile(fileName: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, 'browser', fileName)],
    bundle: true,
    minify: true,
    target: ['chrome103', 'firefox100', 'safari16'],
    external: ['*.ttf'],
    write: false,
  });
  return outputFiles.map(({ text }) => text).join('');
}

function readFont(weight: string): Buffer {
  const fontModule = `@expo-google-fonts/ibm-plex-sans/${weight}/IBMPlexSans_${weight}.ttf`;
  return readFileSync(require.resolve(fontModule));
}

export function buildPageAssets(view: MapView) {
  const stylesheet = createThemeCss(view) + compileBrowserFile('page.css');
  const mark = createLogoSvg({
    lampColor: PALETTES.dark.accent,
    boatColor: PALETTES.dark.text,
    backgroundColor: PALETTES.dark.surface,
    marginPct: 14,
  });
  return {
    script: compileBrowserFile('refreshPage.ts'),
    /** Part of each file's URL, so a browser can cache the file indefinitely. */
    version: hash('sha256', stylesheet + mark).slice(0, 12),
    files: {
      'page.css': stylesheet,
      'mark.svg': mark,
      'regular.ttf': readFont('400Regular'),
      'semibold.ttf': readFont('600SemiBold'),
    },
  };
}
