import { writeFileSync } from 'node:fs';

import { WaveFile } from 'wavefile';

import { SOUND_PATTERNS } from './soundPatterns';
import { SAMPLE_RATE_HZ, synthesizeSound } from './synthesize';

/** An iOS notification plays its sound once, so a file has to be long enough to wake a sleeper. */
const SOUND_DURATION_S = 12;
const SILENCE_DURATION_S = 5;
const PEAK_SAMPLE_VALUE = 32_000;

function writeWav(name: string, samples: number[]): void {
  const wav = new WaveFile();
  const pcmSamples = Int16Array.from(samples, (sample) => sample * PEAK_SAMPLE_VALUE);
  wav.fromScratch(1, SAMPLE_RATE_HZ, '16', pcmSamples);
  writeFileSync(`assets/sounds/${name}.wav`, wav.toBuffer());
}

export function writeSounds(): void {
  for (const [soundId, pattern] of Object.entries(SOUND_PATTERNS)) {
    writeWav(soundId, synthesizeSound(pattern, SOUND_DURATION_S));
  }
  writeWav('silence', new Array<number>(SILENCE_DURATION_S * SAMPLE_RATE_HZ).fill(0));
}
