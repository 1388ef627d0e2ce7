import { z } from 'zod';

import type { SyncOperation } from '../sync/syncOperation';
import { shareLinkSchema, type ShareLink } from '../wire/share';

export const shareListSchema = z.object({
  /** The active links as the server last reported them, newest first. */
  links: z.array(shareLinkSchema),
  /** A link that cannot enter the sync queue until the server has created the boat. */
  firstShare: z
    .object({ shareId: z.string(), sessionId: z.string(), boatName: z.string() })
    .nullable(),
});

export type ShareList = z.infer<typeof shareListSchema>;

export const EMPTY_SHARE_LIST: ShareList = { links: [], firstShare: null };

/** A `revoking` link still works: its revocation or its session's deletion is in the queue. */
export type ShareEntry =
  | { status: 'queued'; id: string; sessionId: string }
  | ({ status: 'active' | 'revoking' } & ShareLink);

export function isRemovedBy(link: ShareLink, operation: SyncOperation): boolean {
  if (operation.type === 'revokeShare') return operation.shareId === link.id;
  return operation.type === 'deleteSession' && operation.sessionId === link.sessionId;
}

/** Combines what the server holds with the `operations` that have not reached it. */
export function listShareEntries(
  { links, firstShare }: ShareList,
  operations: SyncOperation[],
): ShareEntry[] {
  const creations = operations.filter((operation) => operation.type === 'createShare');
  const queuedEntries = (firstShare ? [firstShare, ...creations] : creations)
    .filter(({ shareId }) => !links.some((link) => link.id === shareId))
    .map(({ shareId, sessionId }): ShareEntry => ({ status: 'queued', id: shareId, sessionId }));
  const linkEntries = links.map((link): ShareEntry => {
    const isRevoking = operations.some((operation) => isRemovedBy(link, operation));
    return { ...link, status: isRevoking ? 'revoking' : 'active' };
  });
  return [...queuedEntries, ...linkEntries];
}
