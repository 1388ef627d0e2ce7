import { runGuarded } from '@core/runtime/runGuarded';
import { SessionRepository } from '@data/history/sessionRepository';
import type { Ports } from '@ports/ports';

import { TestAlarmService } from './alarms/testAlarmService';
import { AnchorDraftService } from './anchor/anchorDraftService';
import { createCoreServices } from './coreServices';
import { HistoryService } from './history/historyService';
import { LiveTrackService } from './history/liveTrackService';
import { SessionListService } from './history/sessionListService';
import { ReadinessService } from './readiness/readinessService';

/** Builds and starts the app's state. An entry point calls it once, before anything renders. */
export function startServices(ports: Ports) {
  const core = createCoreServices(ports);
  const readiness = new ReadinessService(core);
  const anchorDraft = new AnchorDraftService(core);
  const testAlarm = new TestAlarmService(core);
  const sessionRepository = new SessionRepository(core.documents, () => ports.device.createUuid());
  const history = new HistoryService(core, sessionRepository);
  const sessionList = new SessionListService(sessionRepository, history);
  const liveTrack = new LiveTrackService(core, sessionRepository);

  async function loadStoredState(): Promise<void> {
    await core.settings.load();
    await core.watch.load();
    core.outputs.start();
    core.inputs.start();
    void runGuarded('resumeDeletions', () => sessionRepository.resumeDeletions());
  }

  return {
    ...core,
    readiness,
    anchorDraft,
    testAlarm,
    history,
    sessionList,
    liveTrack,
    loaded: loadStoredState(),
  };
}

export type Services = ReturnType<typeof startServices>;
