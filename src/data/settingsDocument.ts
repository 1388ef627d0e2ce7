import { settingsSchema, type Settings } from '@core/settings/settings';
import { createStoredSettingsSchema } from '@core/settings/storedSettings';

import type { DocumentDefinition } from './documentStore';

export const settingsDocument: DocumentDefinition<Settings> = {
  key: 'settings',
  schema: createStoredSettingsSchema(settingsSchema),
};
