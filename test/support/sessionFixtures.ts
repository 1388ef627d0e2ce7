import { getDestination } from '@core/geo/geodesy';
import { EMPTY_NOTES } from '@core/session/sessionNotes';

import { ANCHOR, createSetup, START_TIME_MS } from './fixtures';

export function getTimeAt(elapsedS) {
  return START_TIME_MS + elapsedS * 1000;
}

export function createTrackFix(elapsedS, distanceM, overrides = {}) {
  const position = getDestination(ANCHOR, 0, distanceM);
  return { ...position, t: getTimeAt(elapsedS), accuracyM: 5, isAccepted: true, ...overrides };
}

export function createGap(cause, fromS, toS) {
  return { cause, startedAt: getTimeAt(fromS), endedAt: getTimeAt(toS) };
}

/** An ended session of 100 s with a 25 m limit. */
export function createSession({
  overview = [],
  notes = EMPTY_NOTES,
  summary = {},
  timeline = {},
} = {}) {
  const setup = createSetup();
  return {
    id: 'session',
    summary: {
      startedAt: START_TIME_MS,
      recordedUntil: getTimeAt(100),
      hasEnded: true,
      setup,
      maxDistanceM: 0,
      alarmCount: 0,
      openGap: null,
      ...summary,
    },
    notes,
    timeline: { initialSetup: setup, adjustments: [], alarms: [], gaps: [], ...timeline },
    overview,
    isIncomplete: false,
  };
}
