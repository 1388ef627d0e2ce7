export const FULL_VOLUME = 1;

/** Below the lowest volume setting, because Android rounds a level down to one of a few steps. */
export const MIN_AUDIBLE_VOLUME = 0.15;
