import type { NetworkServices } from '../account/networkServices';
import type { HistoryService } from '../history/historyService';
import { LiveStatusWriter } from '../sync/liveStatusWriter';
import { sendOperation } from '../sync/sendOperation';
import { SignOutService } from '../sync/signOutService';
import { SyncQueueService } from '../sync/syncQueueService';
import { SyncService } from '../sync/syncService';
import { BoatService } from './boatService';
import { CrewService } from './crewService';
import { LiveFeed } from './liveFeed';
import { MembersService } from './membersService';
import { endAbandonedSession, reconcileIdentity } from './reconcileView';

/** The services that publish this phone's watch and follow that of another. */
export function createCrewServices(network: NetworkServices, history: HistoryService) {
  const boat = new BoatService(network);
  const liveFeed = new LiveFeed(network);
  const crew = new CrewService(network, liveFeed);
  const members = new MembersService(network, boat);
  const liveWriter = new LiveStatusWriter(network);
  const syncQueue = new SyncQueueService(network, (operation) =>
    sendOperation(network, liveWriter, operation),
  );
  const sync = new SyncService(network, syncQueue, liveWriter, history);
  const signOuts = new SignOutService(network, syncQueue);

  // Input events start once the stored watch has loaded. Until then it only seems to be absent.
  let isWatchLoaded = false;
  const unsubscribe = network.inputs.subscribe(() => {
    isWatchLoaded = true;
    unsubscribe();
  });
  liveFeed.subscribe((event) => {
    if (event.type !== 'view') return;
    reconcileIdentity(network, event.view);
    if (isWatchLoaded) endAbandonedSession(network, syncQueue, event.view);
  });

  return { boat, liveFeed, crew, members, syncQueue, sync, signOuts };
}
