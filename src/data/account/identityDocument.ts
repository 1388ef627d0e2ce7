import { identitySchema, type Identity } from '@core/crew/identity';

import type { DocumentDefinition } from '../documentStore';

export const identityDocument: DocumentDefinition<Identity> = {
  key: 'identity',
  schema: identitySchema,
};
