import type { Ports } from '@ports/ports';

import { TestAlarmService } from './alarms/testAlarmService';
import { AnchorDraftService } from './anchor/anchorDraftService';
import { createCoreServices } from './coreServices';
import { LiveTrackService } from './history/liveTrackService';
import { ReadinessService } from './readiness/readinessService';

/** Builds and starts the app's state. An entry point calls it once, before anything renders. */
export function startServices(ports: Ports) {
  const core = createCoreServices(ports);
  const readiness = new ReadinessService(core);
  const anchorDraft = new AnchorDraftService(core);
  const testAlarm = new TestAlarmService(core);
  const liveTrack = new LiveTrackService(core);

  async function loadStoredState(): Promise<void> {
    await core.settings.load();
    await core.watch.load();
    core.outputs.start();
    core.inputs.start();
  }

  return { ...core, readiness, anchorDraft, testAlarm, liveTrack, loaded: loadStoredState() };
}

export type Services = ReturnType<typeof startServices>;
