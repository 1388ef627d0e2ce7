import type { Alarm } from '@core/alarms/alarm';
import { getCrewAlerts } from '@core/crew/crewAlerts';
import { createCrewState, crewStateSchema, resumeCrewState } from '@core/crew/crewState';
import { summarizeCrew } from '@core/crew/crewSummary';
import type { Membership } from '@core/crew/identity';
import { reduceCrew, type CrewEvent } from '@core/crew/reduceCrew';
import { createDefaultSettings } from '@core/settings/settings';
import { createWatchClock } from '@core/watch/watchClock';
import type { LiveView } from '@core/wire/live';

import { ANCHOR, START_TIME_MS } from './fixtures';

const createId = (index: number) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;

const MEMBERSHIP = {
  boat: { id: createId(1), name: 'Tern' },
  deviceId: createId(2),
  role: 'secondary',
  tokenKind: 'crew',
} as Membership;

export function createAlarm(overrides: Partial<Alarm> = {}, alarmIndex = 0): Alarm {
  return {
    id: createId(100 + alarmIndex),
    kind: 'drag',
    phase: 'sounding',
    isCauseActive: true,
    ringCount: 1,
    firedAt: START_TIME_MS,
    ackAt: null,
    resumeAt: null,
    distanceM: 40,
    boundary: null,
    ...overrides,
  };
}

function createView(overrides = {}): LiveView {
  return {
    ...ANCHOR,
    boatId: MEMBERSHIP.boat.id,
    boatName: 'Tern',
    primaryDeviceId: createId(3),
    revision: 1,
    acknowledgements: [],
    rollCall: null,
    sessionId: createId(4),
    state: 'armed',
    accuracyM: 5,
    distanceM: 0,
    anchorLat: ANCHOR.lat,
    anchorLon: ANCHOR.lon,
    radiusM: 20,
    bufferM: 5,
    batteryPct: 80,
    updatedAt: new Date(START_TIME_MS).toISOString(),
    ageMs: 0,
    ...overrides,
  };
}

/** Drives the crew reducer with a manual clock. */
export class CrewDriver {
  readonly context = {
    reading: { wallMs: START_TIME_MS, monotonicMs: 0 },
    membership: MEMBERSHIP,
    settings: createDefaultSettings('metric'),
    isForeground: true,
    localSessionId: null,
  };
  state = createCrewState(createWatchClock(this.context.reading), MEMBERSHIP);

  dispatch(event: CrewEvent) {
    this.state = reduceCrew(this.state, event, this.context);
  }

  /** A null `roundTripMs` is a push. */
  receiveView(overrides = {}, roundTripMs: number | null = null) {
    this.dispatch({ type: 'view', view: createView(overrides), roundTripMs });
  }

  advanceTime(seconds: number) {
    this.context.reading.wallMs += seconds * 1000;
    this.context.reading.monotonicMs += seconds * 1000;
    this.dispatch({ type: 'tick' });
  }

  restartProcess(downtimeS = 0) {
    const { context } = this;
    context.reading = { wallMs: context.reading.wallMs + downtimeS * 1000, monotonicMs: 0 };
    const stored = crewStateSchema.parse(JSON.parse(JSON.stringify(this.state)));
    this.state = resumeCrewState(stored, context.reading, context.isForeground);
    this.dispatch({ type: 'tick' });
  }

  getSummary() {
    return summarizeCrew(this.state, null);
  }

  getSoundingAlerts() {
    return getCrewAlerts(this.state, this.context.settings).filter(
      ({ phase }) => phase === 'sounding',
    );
  }

  getSoundingKinds() {
    return this.getSoundingAlerts().map(({ kind }) => kind);
  }
}
