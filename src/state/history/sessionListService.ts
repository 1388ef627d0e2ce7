import { createStore } from 'zustand/vanilla';

import type { SessionListEntry } from '@core/session/session';
import type { SessionRef } from '@data/history/sessionKeys';
import type { SessionRepository } from '@data/history/sessionRepository';

import type { HistoryService } from './historyService';

const PAGE_SIZE = 12;

interface SessionListState {
  status: 'loading' | 'ready' | 'failed';
  /** The pages loaded so far, newest session first. */
  entries: SessionListEntry[];
  hasNextPage: boolean;
}

/** History's list. It reads a page at a time and keeps the loaded pages up to date. */
export class SessionListService {
  readonly store = createStore<SessionListState>(() => ({
    status: 'loading',
    entries: [],
    hasNextPage: false,
  }));
  private readonly entryCache = new Map<string, Promise<SessionListEntry>>();
  private entryLimit = 0;
  private latestRequestId = 0;

  constructor(
    private readonly repository: SessionRepository,
    history: HistoryService,
  ) {
    history.subscribeToChanges((sessionId) => this.invalidateEntry(sessionId));
    history.subscribeToDeletions((sessionId) => this.invalidateEntry(sessionId));
  }

  loadFirstPage(): Promise<void> {
    this.entryCache.clear();
    this.entryLimit = PAGE_SIZE;
    return this.refreshEntries();
  }

  async loadNextPage(): Promise<void> {
    const { entries, hasNextPage } = this.store.getState();
    if (!hasNextPage) return;
    this.entryLimit = entries.length + PAGE_SIZE;
    await this.refreshEntries();
  }

  private async invalidateEntry(sessionId: string): Promise<void> {
    this.entryCache.delete(sessionId);
    if (this.entryLimit > 0) await this.refreshEntries();
  }

  private async refreshEntries(): Promise<void> {
    const requestId = ++this.latestRequestId;
    const update = await this.readPages().catch(() => ({ status: 'failed' }) as const);
    if (requestId === this.latestRequestId) this.store.setState(update);
  }

  private async readPages(): Promise<SessionListState> {
    const sessions = await this.repository.listSessions();
    const reads = sessions.slice(0, this.entryLimit).map((session) => this.readEntry(session));
    const entries = await Promise.all(reads);
    return { status: 'ready', entries, hasNextPage: sessions.length > entries.length };
  }

  private readEntry(session: SessionRef): Promise<SessionListEntry> {
    const entry = this.entryCache.get(session.id) ?? this.repository.readListEntry(session);
    this.entryCache.set(session.id, entry);
    return entry;
  }
}
