import type { DocumentDefinition, DocumentStore, WriteOptions } from '../documentStore';
import {
  getChunkOpenedAt,
  getChunkPrefix,
  getTombstoneKey,
  parseSessionKey,
  type ChunkKind,
  type SessionRef,
} from './sessionKeys';

interface IndexedSession extends SessionRef {
  keys: Set<string>;
}

/**
 * Which sessions exist and which keys each has. It lives in memory and is built from the store's
 * keys, so there is no index document to grow, get corrupted or disagree with the data.
 */
export class SessionIndex {
  private readonly sessions = new Map<string, IndexedSession>();
  private keyScan: Promise<void> | null = null;

  constructor(private readonly documents: DocumentStore) {}

  /** Scans the keys once. Rejects when the store does, and scans again on the next call. */
  load(): Promise<void> {
    this.keyScan ??= this.scanKeys();
    return this.keyScan;
  }

  /** Writes a session's document and indexes its key. Works before `load`. */
  writeDocument<Value>(
    definition: DocumentDefinition<Value>,
    value: Value,
    options?: WriteOptions,
  ): Promise<boolean> {
    this.addKey(definition.key);
    return this.documents.write(definition, value, options);
  }

  /** Newest first. */
  listSessions(): SessionRef[] {
    return [...this.sessions.values()]
      .filter((session) => !this.hasTombstone(session))
      .sort((first, second) => second.startedAt - first.startedAt);
  }

  listTombstonedSessions(): SessionRef[] {
    return [...this.sessions.values()].filter((session) => this.hasTombstone(session));
  }

  findSession(sessionId: string): SessionRef | null {
    const session = this.sessions.get(sessionId);
    return session && !this.hasTombstone(session) ? session : null;
  }

  /** Includes the keys of quarantined copies. */
  getKeys({ id }: SessionRef): string[] {
    return [...(this.sessions.get(id)?.keys ?? [])];
  }

  /** Oldest first. */
  getChunkKeys(session: SessionRef, kind: ChunkKind): string[] {
    const chunkPrefix = getChunkPrefix(session, kind);
    return this.getKeys(session)
      .filter((key) => key.startsWith(chunkPrefix))
      .map((key) => ({ key, openedAt: getChunkOpenedAt(key) }))
      .sort((first, second) => first.openedAt - second.openedAt)
      .map(({ key }) => key);
  }

  removeTombstone(session: SessionRef): void {
    this.sessions.get(session.id)?.keys.delete(getTombstoneKey(session));
  }

  removeSession({ id }: SessionRef): void {
    this.sessions.delete(id);
  }

  private hasTombstone(session: IndexedSession): boolean {
    return session.keys.has(getTombstoneKey(session));
  }

  private async scanKeys(): Promise<void> {
    const keys = await this.documents.listKeys();
    if (!keys) {
      this.keyScan = null;
      throw new Error('Listing the storage keys failed');
    }
    for (const key of keys) this.addKey(key);
  }

  private addKey(key: string): void {
    const sessionRef = parseSessionKey(key);
    if (!sessionRef) return;
    const session = this.sessions.get(sessionRef.id) ?? { ...sessionRef, keys: new Set() };
    session.keys.add(key);
    this.sessions.set(session.id, session);
  }
}
