import type { Note, SoundPattern } from './soundPatterns';

export const SAMPLE_RATE_HZ = 22_050;

/** Fade at both ends of a note, so that neither a note nor the loop point clicks. */
const FADE_S = 0.004;

function synthesizeNote(
  note: Note,
  { partials, drive, decayS = Infinity }: SoundPattern,
): number[] {
  const { durationS, frequencyHz, endFrequencyHz = frequencyHz } = note;
  const sweepHzPerS = (endFrequencyHz - frequencyHz) / durationS;
  return Array.from({ length: Math.round(durationS * SAMPLE_RATE_HZ) }, (_, sampleIndex) => {
    const timeS = sampleIndex / SAMPLE_RATE_HZ;
    const phase = 2 * Math.PI * (frequencyHz * timeS + (sweepHzPerS * timeS ** 2) / 2);
    let signal = 0;
    for (const [ratio, amplitude] of partials) signal += amplitude * Math.sin(ratio * phase);
    const fade = Math.min(1, timeS / FADE_S, (durationS - timeS) / FADE_S);
    return fade * Math.tanh(drive * signal * Math.exp(-timeS / decayS));
  });
}

/** Repeats `pattern` a whole number of times to fill `minDurationS`. Samples are within ±1. */
export function synthesizeSound(pattern: SoundPattern, minDurationS: number): number[] {
  const cycle = pattern.notes.flatMap((note) => synthesizeNote(note, pattern));
  const cycleCount = Math.ceil((minDurationS * SAMPLE_RATE_HZ) / cycle.length);
  return Array.from({ length: cycleCount }, () => cycle).flat();
}
