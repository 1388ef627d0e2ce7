import { randomUUID } from 'node:crypto';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { getDestination } from '@core/geo/geodesy';
import { watchSettingsSchema } from '@core/settings/settings';
import { TRACK_INTERVAL_MS } from '@core/track/thinning';
import { reduceWatch } from '@core/watch/reduceWatch';
import { createWatchState } from '@core/watch/watchState';
import { DocumentStore } from '@data/documentStore';
import { SessionRepository } from '@data/history/sessionRepository';
import type { KeyValueStore } from '@ports/storage';

import { ANCHOR, createSetup, START_TIME_MS } from './fixtures';

/** A repository over `storage`, as a newly started app has it. */
export function createRepository(storage: KeyValueStore) {
  return new SessionRepository(new DocumentStore(storage, randomUUID, () => {}), randomUUID);
}

/** Runs a watch with one fix per 10 s through the real reducer and recorder. Returns its id. */
export async function recordSession(
  repository: SessionRepository,
  {
    startedAt = START_TIME_MS,
    fixCount = 6,
    getDistanceM = (fixIndex: number) => fixIndex % 20,
  } = {},
) {
  const sessionId = randomUUID();
  const recorder = repository.createRecorder({ id: sessionId, startedAt });
  const settings = watchSettingsSchema.parse({});
  const reading = { wallMs: startedAt, monotonicMs: 0 };
  let state = createWatchState({ sessionId, setup: createSetup(), settings }, reading);
  recorder.recordState(state);

  for (let fixIndex = 0; fixIndex < fixCount; fixIndex++) {
    reading.wallMs += TRACK_INTERVAL_MS;
    reading.monotonicMs += TRACK_INTERVAL_MS;
    const position = getDestination(ANCHOR, fixIndex / 10, getDistanceM(fixIndex));
    const fix = { ...position, accuracyM: 5, t: reading.wallMs };
    state = reduceWatch(state, { type: 'fix', fix }, reading);
    recorder.recordState(state);
  }
  recorder.recordState(reduceWatch(state, { type: 'stop' }, reading));
  await flushPromises();
  return sessionId;
}
