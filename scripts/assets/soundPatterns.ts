import type { SoundId } from '@core/alarms/sounds';

export interface Note {
  durationS: number;
  /** 0 is a rest. */
  frequencyHz: number;
  /** The frequency sweeps linearly to this value. */
  endFrequencyHz?: number;
}

export interface SoundPattern {
  notes: Note[];
  /** Pairs of frequency ratio and amplitude. */
  partials: [number, number][];
  /** Gain into the soft clipper. Higher is harsher and has more power at the same peak. */
  drive: number;
  /** Time constant of each note's exponential decay. Notes are sustained when omitted. */
  decayS?: number;
}

const SINE: SoundPattern['partials'] = [[1, 1]];

function createNote(durationS: number, frequencyHz: number, endFrequencyHz?: number): Note {
  return { durationS, frequencyHz, endFrequencyHz };
}

function createRest(durationS: number): Note {
  return { durationS, frequencyHz: 0 };
}

function repeatNotes(count: number, ...notes: Note[]): Note[] {
  return Array.from({ length: count }, () => notes).flat();
}

/** Frequencies stay between 500 Hz and 4 kHz, the range that a phone's speaker reproduces well. */
export const SOUND_PATTERNS: Record<SoundId, SoundPattern> = {
  siren: {
    notes: [createNote(0.6, 700, 1700), createNote(0.4, 1700, 700)],
    partials: SINE,
    drive: 5,
  },
  klaxon: {
    notes: [createNote(0.5, 520), createNote(0.5, 690)],
    partials: [
      [1, 1],
      [2, 0.7],
      [4, 0.5],
    ],
    drive: 6,
  },
  bell: {
    notes: repeatNotes(5, createNote(0.2, 1180)),
    partials: [
      [1, 1],
      [2.02, 0.7],
      [2.74, 0.5],
    ],
    drive: 7,
    decayS: 0.09,
  },
  beacon: {
    notes: [...repeatNotes(4, createNote(0.11, 2900), createNote(0.11, 2200)), createRest(0.12)],
    partials: SINE,
    drive: 3,
  },
  chime: {
    notes: [createNote(0.35, 784), createNote(0.35, 988), createNote(1.3, 1319)],
    partials: [
      [1, 1],
      [2, 0.25],
    ],
    drive: 1.2,
    decayS: 0.45,
  },
  sonar: { notes: [createNote(1.25, 1480, 1440)], partials: SINE, drive: 2.5, decayS: 0.3 },
  warble: {
    notes: [...repeatNotes(6, createNote(0.07, 900), createNote(0.07, 1150)), createRest(0.41)],
    partials: SINE,
    drive: 2,
  },
  descent: { notes: [createNote(0.9, 1200, 600), createRest(1.1)], partials: SINE, drive: 1.5 },
  triplet: {
    notes: [...repeatNotes(3, createNote(0.18, 1760), createRest(0.08)), createRest(0.47)],
    partials: SINE,
    drive: 2,
  },
  knock: {
    notes: [...repeatNotes(2, createNote(0.3, 660, 600)), createRest(0.65)],
    partials: [
      [1, 1],
      [3.9, 0.2],
    ],
    drive: 2.5,
    decayS: 0.1,
  },
};
