import { readFileSync } from 'node:fs';

import { WaveFile } from 'wavefile';

import { SIREN_IDS, TONE_IDS } from '@core/alarms/sounds';

import { SAMPLE_RATE_HZ } from './synthesize';

const SOUND_IDS = [...SIREN_IDS, ...TONE_IDS];

function readSamples(name) {
  return new WaveFile(readFileSync(`assets/sounds/${name}.wav`)).getSamples();
}

function getRmsLevelDbfs(samples) {
  const meanSquare = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
  return 10 * Math.log10(meanSquare / 32768 ** 2);
}

test.each(SIREN_IDS)('siren %s has an RMS level above -3 dBFS', (soundId) => {
  expect(getRmsLevelDbfs(readSamples(soundId))).toBeGreaterThan(-3);
});

test.each(TONE_IDS)('tone %s has an RMS level between -12 and -3 dBFS', (soundId) => {
  const levelDbfs = getRmsLevelDbfs(readSamples(soundId));
  expect(levelDbfs).toBeGreaterThan(-12);
  expect(levelDbfs).toBeLessThan(-3);
});

test.each(SOUND_IDS)('%s is under the 30 s limit of an iOS notification sound', (soundId) => {
  expect(readSamples(soundId).length / SAMPLE_RATE_HZ).toBeLessThan(30);
});

test('the file behind the background tick is digital silence', () => {
  expect(getRmsLevelDbfs(readSamples('silence'))).toBe(-Infinity);
});
