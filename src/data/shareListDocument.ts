import { shareListSchema, type ShareList } from '@core/share/shareList';

import type { DocumentDefinition } from './documentStore';

export const shareListDocument: DocumentDefinition<ShareList> = {
  key: 'shareList',
  schema: shareListSchema,
};
