import { settingsSchema, type Settings } from '@core/settings/settings';

import type { DocumentDefinition } from './documentStore';

export const settingsDocument: DocumentDefinition<Settings> = {
  key: 'settings',
  schema: settingsSchema,
};
