import { Emitter } from '@core/runtime/emitter';
import { recoverSummary } from '@core/session/recoverSummary';
import type { Session, SessionListEntry } from '@core/session/session';
import type { SessionEvent } from '@core/session/sessionEvents';
import { EMPTY_NOTES, sessionNotesSchema, type SessionNotes } from '@core/session/sessionNotes';
import { createSessionTimeline } from '@core/session/sessionTimeline';
import type { TrackFix } from '@core/track/trackFix';

import { QUARANTINE_KEY_PREFIX, type DocumentStore } from '../documentStore';
import {
  eventChunkFormat,
  getNotesDocument,
  getOverviewDocument,
  getSummaryDocument,
  getTombstoneDocument,
} from './sessionDocuments';
import { SessionIndex } from './sessionIndex';
import { getSessionPrefix, getTombstoneKey, type SessionRef } from './sessionKeys';
import { SessionRecorder } from './sessionRecorder';
import { TrackReader } from './trackReader';

const WRITER_ID_LENGTH = 8;

/** The stored sessions. Every async method rejects while the store's keys cannot be listed. */
export class SessionRepository {
  private readonly index: SessionIndex;
  private readonly tracks: TrackReader;
  private readonly deletions = new Emitter<string>();
  /** Receives each deleted session's id, and again after a restart if the app was killed meanwhile. */
  readonly subscribeToDeletions = this.deletions.subscribe;

  constructor(
    private readonly documents: DocumentStore,
    private readonly createUuid: () => string,
  ) {
    this.index = new SessionIndex(documents);
    this.tracks = new TrackReader(documents, this.index);
  }

  createRecorder(session: SessionRef): SessionRecorder {
    return new SessionRecorder(this.index, session, this.createUuid().slice(-WRITER_ID_LENGTH));
  }

  /** Newest first. Reads no document. */
  async listSessions(): Promise<SessionRef[]> {
    await this.index.load();
    return this.index.listSessions();
  }

  async readListEntry(session: SessionRef): Promise<SessionListEntry> {
    const { id, startedAt } = session;
    const [storedSummary, notes] = await Promise.all([
      this.documents.read(getSummaryDocument(session)),
      this.readNotes(session),
    ]);
    const summary = storedSummary ?? (await this.assembleSession(session))?.summary ?? null;
    return { id, startedAt, summary, notes };
  }

  /** Resolves to null for an unknown id. Rejects when neither summary nor log can be read. */
  async readSession(sessionId: string): Promise<Session | null> {
    const sessionRef = await this.findSession(sessionId);
    if (!sessionRef) return null;
    const session = await this.assembleSession(sessionRef);
    if (!session) throw new Error(`Session ${sessionId} has no readable summary or setup event`);
    return session;
  }

  async readTrackSince(sessionId: string, sinceMs: number): Promise<TrackFix[]> {
    const session = await this.findSession(sessionId);
    return session ? this.tracks.readTrackSince(session, sinceMs) : [];
  }

  async streamTrack(sessionId: string, onFixes: (fixes: TrackFix[]) => void): Promise<void> {
    const session = await this.findSession(sessionId);
    if (session) await this.tracks.streamTrack(session, onFixes);
  }

  /** Resolves to whether `notes` were stored. */
  async writeNotes(sessionId: string, notes: SessionNotes): Promise<boolean> {
    const session = await this.findSession(sessionId);
    if (!session) return false;
    return this.index.writeDocument(getNotesDocument(session), sessionNotesSchema.parse(notes));
  }

  /** Resolves to whether the session is gone. */
  async deleteSession(sessionId: string): Promise<boolean> {
    const session = await this.findSession(sessionId);
    if (!session) return true;
    // A full store rejects the tombstone. Deleting is how space is freed, so it goes ahead.
    await this.index.writeDocument(getTombstoneDocument(session), true);
    if (await this.purgeSession(session)) return true;
    this.index.removeTombstone(session);
    await this.documents.remove(getTombstoneKey(session));
    return false;
  }

  /** Completes the deletions that a kill interrupted. */
  async resumeDeletions(): Promise<void> {
    await this.index.load();
    for (const session of this.index.listTombstonedSessions()) await this.purgeSession(session);
  }

  private async purgeSession(session: SessionRef): Promise<boolean> {
    if (!(await this.documents.removeByPrefix(getSessionPrefix(session)))) return false;
    this.index.removeSession(session);
    this.deletions.emit(session.id);
    await this.documents.remove(getTombstoneKey(session));
    return true;
  }

  private async findSession(sessionId: string): Promise<SessionRef | null> {
    await this.index.load();
    return this.index.findSession(sessionId);
  }

  private async assembleSession(session: SessionRef): Promise<Session | null> {
    const [summary, notes, events] = await Promise.all([
      this.documents.read(getSummaryDocument(session)),
      this.readNotes(session),
      this.readEvents(session),
    ]);
    const setup = summary?.setup ?? events.find((event) => event.type === 'setup')?.setup;
    if (!setup) return null;
    const timeline = createSessionTimeline({ setup, openGap: summary?.openGap ?? null }, events);
    const overview = await this.tracks.readOverview(session, timeline);
    return {
      id: session.id,
      summary: summary ?? recoverSummary(session.startedAt, timeline, overview),
      notes,
      timeline,
      overview,
      isIncomplete: !summary || this.hasUnreadableDocument(session),
    };
  }

  private async readNotes(session: SessionRef): Promise<SessionNotes> {
    return (await this.documents.read(getNotesDocument(session))) ?? EMPTY_NOTES;
  }

  private async readEvents(session: SessionRef): Promise<SessionEvent[]> {
    const keys = this.index.getChunkKeys(session, 'events');
    const reads = keys.map((key) => this.documents.read({ key, ...eventChunkFormat }));
    return (await Promise.all(reads)).flatMap((events) => events ?? []);
  }

  /** The overview does not count, because it is rebuilt from the chunks. */
  private hasUnreadableDocument(session: SessionRef): boolean {
    const overviewKey = getOverviewDocument(session).key;
    return this.index
      .getKeys(session)
      .filter((key) => !key.includes(overviewKey))
      .some((key) => key.startsWith(QUARANTINE_KEY_PREFIX) || this.documents.isUnreadable(key));
  }
}
