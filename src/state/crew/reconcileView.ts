import { hasOpenSession } from '@core/crew/crewSelectors';
import type { LiveView } from '@core/wire/live';
import { watchDocument } from '@data/watchDocument';

import type { NetworkServices } from '../account/networkServices';
import { ignoreRequestError } from '../account/requestErrors';
import type { SyncQueueService } from '../sync/syncQueueService';

/** Picks up a new name or primary, or a renewal, that `view` reveals. */
export function reconcileIdentity({ identity, account }: NetworkServices, view: LiveView): void {
  const membership = identity.getMembership();
  if (membership?.boat.id !== view.boatId) return;
  const { boat, deviceId, tokenKind } = membership;
  if (tokenKind === 'crew') {
    identity.update({ crew: { deviceId, boat: { ...boat, name: view.boatName } } });
    return;
  }
  // `view` may predate a change that this phone made, so the account is read again.
  const hasBoatChanged =
    boat.name !== view.boatName || boat.primaryDeviceId !== view.primaryDeviceId;
  if (hasBoatChanged || identity.store.getState().isLapsed) {
    identity.update({ isLapsed: false });
    account.refreshAccount().catch(ignoreRequestError);
  }
}

/**
 * Ends a session that this phone published but no longer runs. It waits until the user can see that
 * the phone is idle: before that, "link lost" has to wake the crew.
 */
export function endAbandonedSession(
  { watch, inputs, documents }: NetworkServices,
  queue: SyncQueueService,
  view: LiveView,
): void {
  if (!hasOpenSession(view) || watch.store.getState().state) return;
  if (!inputs.store.getState().isForeground || documents.hasReadFailed(watchDocument.key)) return;
  const { sessionId } = view;
  const { operations, syncedSessionIds } = queue.store.getState();
  if (operations.length === 0 && syncedSessionIds.includes(sessionId)) {
    queue.enqueue({ type: 'endSession', sessionId, end: {} });
  }
}
