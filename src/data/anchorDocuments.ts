import { anchorDraftSchema, type AnchorDraft } from '@core/anchor/anchorDraft';
import { rememberedLengthsSchema, type RememberedLengths } from '@core/anchor/rememberedLengths';

import type { DocumentDefinition } from './documentStore';

/** An anchor that was dropped but not armed. Absent at all other times. */
export const anchorDraftDocument: DocumentDefinition<AnchorDraft> = {
  key: 'anchor/draft',
  schema: anchorDraftSchema,
};

export const rememberedLengthsDocument: DocumentDefinition<RememberedLengths> = {
  key: 'anchor/lengths',
  schema: rememberedLengthsSchema,
};
