import { IS_ANDROID } from '../model/phoneState';
import { runNight } from './runNight';

const NIGHT_COUNT = Number(process.env.NIGHT_COUNT ?? 500);
const FIRST_SEED = IS_ANDROID ? 1 : 1_000_001;
const TEST_TIMEOUT_MS = NIGHT_COUNT * 2000;

/** The worst case in sequence: the 30 s stale timeout, a restart's 15 s grace, the 45 s watchdog. */
const MAX_SILENCE_S = 90;

test(
  `an unsafe or unwatched boat is never silent for over ${MAX_SILENCE_S} s in ${NIGHT_COUNT} nights`,
  async () => {
    const failedNights = [];

    for (let seed = FIRST_SEED; seed < FIRST_SEED + NIGHT_COUNT; seed++) {
      const night = await runNight(seed);
      if (night.longestSilenceS > MAX_SILENCE_S) failedNights.push(night);
    }

    expect(failedNights.slice(0, 3)).toEqual([]);
  },
  TEST_TIMEOUT_MS,
);
