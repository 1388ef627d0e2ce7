import { watchSettingsSchema } from '@core/settings/settings';
import { createStoredSettingsSchema } from '@core/settings/storedSettings';
import { watchStateSchema, type WatchState } from '@core/watch/watchState';

import type { DocumentDefinition } from './documentStore';

/** The running watch. Absent while idle. */
export const watchDocument: DocumentDefinition<WatchState> = {
  key: 'watch',
  schema: watchStateSchema.extend({ settings: createStoredSettingsSchema(watchSettingsSchema) }),
};
