import { runGuarded } from '@core/runtime/runGuarded';
import { SessionRepository } from '@data/history/sessionRepository';
import { watchDocument } from '@data/watchDocument';
import type { Ports } from '@ports/ports';

import { createNetworkServices } from './account/networkServices';
import { TestAlarmService } from './alarms/testAlarmService';
import { AnchorDraftService } from './anchor/anchorDraftService';
import { createCoreServices } from './coreServices';
import { createCrewServices } from './crew/crewServices';
import { HistoryService } from './history/historyService';
import { LiveTrackService } from './history/liveTrackService';
import { SessionListService } from './history/sessionListService';
import { PremiumService } from './premium/premiumService';
import { ReadinessService } from './readiness/readinessService';
import { ShareService } from './share/shareService';

function waitForForeground({ lifecycle }: Ports): Promise<void> {
  return new Promise((resolve) => {
    if (lifecycle.isForeground()) resolve();
    else lifecycle.subscribe((isForeground) => isForeground && resolve());
  });
}

/** Builds and starts the app's state. An entry point calls it once, before anything renders. */
export function startServices(ports: Ports) {
  const core = createCoreServices(ports);
  const readiness = new ReadinessService(core);
  const anchorDraft = new AnchorDraftService(core);
  const testAlarm = new TestAlarmService(core);
  const sessionRepository = new SessionRepository(core.documents, () => ports.device.createUuid());
  const history = new HistoryService(core, sessionRepository);
  const sessionList = new SessionListService(sessionRepository, history);
  const network = createNetworkServices(core, readiness);
  const crewServices = createCrewServices(network, history);
  const { crew, syncQueue, signOuts } = crewServices;
  const liveTrack = new LiveTrackService(core, sessionRepository, crew);
  const premium = new PremiumService(network, ports.billing);
  const share = new ShareService(network, crewServices);

  async function loadStoredState(): Promise<void> {
    const settingsLoaded = core.settings.load();
    const crewLoaded = runGuarded('crew.load', () => crew.load());
    const queueLoaded = runGuarded('syncQueue.load', () => syncQueue.load());
    void runGuarded('signOuts.load', () => signOuts.load());
    await settingsLoaded;
    await core.watch.load();
    const mayHaveLocalWatch =
      core.watch.store.getState().state !== null || core.documents.hasReadFailed(watchDocument.key);
    // Idle outputs would stop a crew watch's location, which cannot restart in the background.
    if (!mayHaveLocalWatch) {
      await Promise.race([crewLoaded, waitForForeground(ports)]);
    }
    core.outputs.start();
    core.inputs.start();
    void runGuarded('resumeDeletions', async () => {
      await Promise.all([crewLoaded, queueLoaded]);
      await sessionRepository.resumeDeletions();
    });
  }

  return {
    ...network,
    ...crewServices,
    anchorDraft,
    testAlarm,
    history,
    sessionList,
    liveTrack,
    premium,
    share,
    loaded: loadStoredState(),
  };
}

export type Services = ReturnType<typeof startServices>;
