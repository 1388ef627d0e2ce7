import { crewStateSchema, type CrewState } from '@core/crew/crewState';
import { pendingSignOutSchema, type PendingSignOut } from '@core/sync/pendingSignOut';
import { syncQueueSchema, type SyncQueue } from '@core/sync/syncQueue';

import type { DocumentDefinition } from '../documentStore';

export const syncQueueDocument: DocumentDefinition<SyncQueue> = {
  key: 'syncQueue',
  schema: syncQueueSchema,
};

export const crewDocument: DocumentDefinition<CrewState> = {
  key: 'crew',
  schema: crewStateSchema,
};

export const signOutsDocument: DocumentDefinition<PendingSignOut[]> = {
  key: 'signOuts',
  schema: pendingSignOutSchema.array(),
};
