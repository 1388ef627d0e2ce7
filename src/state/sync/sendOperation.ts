import type { SyncOperation, Withdrawal } from '@core/sync/syncOperation';
import type { ShareLink } from '@core/wire/share';
import type { Backend, BoatCall } from '@ports/backend';

import { SYNC_TIMEOUT_MS } from '../account/apiClient';
import type { NetworkServices } from '../account/networkServices';
import type { LiveStatusWriter } from './liveStatusWriter';

export function sendWithdrawal(backend: Backend, call: BoatCall, withdrawal: Withdrawal) {
  switch (withdrawal.type) {
    case 'endSession':
      return backend.endSession(call, withdrawal.sessionId, withdrawal.end);
    case 'deleteSession':
      return backend.deleteSession(call, withdrawal.sessionId);
    case 'revokeShare':
      return backend.revokeShare(call, withdrawal.shareId);
  }
}

/** Makes one attempt at `operation`. Only `createShare` has a result. */
export function sendOperation(
  { api, watch, pushChannel }: NetworkServices,
  liveWriter: LiveStatusWriter,
  operation: SyncOperation,
): Promise<ShareLink | void> {
  return api.callAsOwner<ShareLink | void>((backend, call) => {
    switch (operation.type) {
      case 'reportAlarm': {
        // Crew phones sound for what the current status lists, not for a late event.
        const { snapshot } = watch.store.getState();
        const live = snapshot ? liveWriter.createStatus(snapshot) : undefined;
        return pushChannel.notifyCrew(call, { ...operation.alarm, live });
      }
      case 'putSession':
        return backend.putSession(call, operation.sessionId, operation.session);
      case 'createShare':
        return backend.createShare(call, { sessionId: operation.sessionId, id: operation.shareId });
      default:
        return sendWithdrawal(backend, call, operation);
    }
  }, SYNC_TIMEOUT_MS);
}
