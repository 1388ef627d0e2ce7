import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { SIREN_IDS, TONE_IDS } from '@core/alarms/sounds';

import { runCli } from './runCli';

const EXPORT_TIMEOUT_MS = 20 * 60_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'riding-light-release-'));

function readOutputFile(relativePath: string) {
  return readFileSync(path.join(outputDirectory, relativePath));
}

function readMetadata(platform: string) {
  return JSON.parse(readOutputFile('metadata.json').toString()).fileMetadata[platform];
}

function listSources(platform: string): string[] {
  return JSON.parse(readOutputFile(`${readMetadata(platform).bundle}.map`).toString()).sources;
}

beforeAll(async () => {
  const platformArgs = ['--platform', 'android', '--platform', 'ios'];
  await runCli([
    'expo',
    'export',
    ...platformArgs,
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
}, EXPORT_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));

describe.each([
  ['android', 'ios'],
  ['ios', 'android'],
])('the %s bundle', (platform, otherPlatform) => {
  test('is Hermes bytecode', () => {
    const bundle = readOutputFile(readMetadata(platform).bundle);

    expect(bundle.toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
  });

  test('holds the release entry, its own adapters and the routes', () => {
    expect(listSources(platform)).toEqual(
      expect.arrayContaining([
        '/release/index.ts',
        `/src/lib/platformPorts.${platform}.ts`,
        '/app/_layout.tsx',
      ]),
    );
  });

  test('holds nothing from dev/, test/, server/ or scripts/', () => {
    const excludedPattern = /^\/(dev|test|server|scripts)\/|^\/(src|app)\/.*\.test\.tsx?$/;

    expect(listSources(platform).filter((source) => excludedPattern.test(source))).toEqual([]);
  });

  test(`holds no ${otherPlatform} adapter`, () => {
    const excludedPrefix = `/src/lib/${otherPlatform}/`;

    expect(listSources(platform).filter((source) => source.startsWith(excludedPrefix))).toEqual([]);
  });

  test('holds notify-kit only on Android', () => {
    const hasNotifyKit = listSources(platform).some((source) => source.includes('notify-kit'));

    expect(hasNotifyKit).toBe(platform === 'android');
  });

  test('holds every alarm sound, and the silent file only on Android', () => {
    const soundAssets = readMetadata(platform).assets.filter(({ ext }) => ext === 'wav');
    const silentFileCount = platform === 'android' ? 1 : 0;

    expect(soundAssets).toHaveLength(SIREN_IDS.length + TONE_IDS.length + silentFileCount);
  });
});
