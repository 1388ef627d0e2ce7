/** Loud sounds, selectable for the drag alarm. */
export const SIREN_IDS = ['siren', 'klaxon', 'bell', 'beacon'] as const;

/** Tones selectable for every other alert. */
export const TONE_IDS = ['chime', 'sonar', 'warble', 'descent', 'triplet', 'knock'] as const;

export type SirenId = (typeof SIREN_IDS)[number];
export type ToneId = (typeof TONE_IDS)[number];

/** Each ID has a loopable file at `assets/sounds/<id>.wav`. */
export type SoundId = SirenId | ToneId;
