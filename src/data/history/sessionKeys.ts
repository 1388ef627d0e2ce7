/** Locates a session's documents. */
export interface SessionRef {
  id: string;
  startedAt: number;
}

/** The parts of a session that span several documents. */
export type ChunkKind = 'track' | 'events';

/** Matches a key of a session, or a quarantined copy of it. */
const SESSION_KEY_PATTERN = /(?:^|\/)history\/(-?[\d.]+)\/([^/]+)\//;
const CHUNK_TIME_PATTERN = /\/(-?\d+)_[^/]+$/;

/** The start time is in the key, so History is sorted without reading any value. */
export function getSessionPrefix({ id, startedAt }: SessionRef): string {
  return `history/${startedAt}/${id}/`;
}

/** Lies outside the session's prefix, so it outlives the documents that it marks as deleted. */
export function getTombstoneKey(session: SessionRef): string {
  return `deleted/${getSessionPrefix(session)}`;
}

export function parseSessionKey(key: string): SessionRef | null {
  const [, startedAt, id] = SESSION_KEY_PATTERN.exec(key) ?? [];
  return id ? { id, startedAt: Number(startedAt) } : null;
}

export function getChunkPrefix(session: SessionRef, kind: ChunkKind): string {
  return `${getSessionPrefix(session)}${kind}/`;
}

/** `writerId` keeps a restarted app from overwriting a chunk when the clock repeats `openedAt`. */
export function getChunkKey(chunkPrefix: string, openedAt: number, writerId: string): string {
  return `${chunkPrefix}${Math.floor(openedAt)}_${writerId}`;
}

export function getChunkOpenedAt(chunkKey: string): number {
  return Number(CHUNK_TIME_PATTERN.exec(chunkKey)?.[1]);
}
