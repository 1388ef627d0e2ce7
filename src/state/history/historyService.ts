import { Emitter } from '@core/runtime/emitter';
import { runGuarded } from '@core/runtime/runGuarded';
import { Throttle } from '@core/runtime/throttle';
import { getGpxFileName, GPX_MIME_TYPE, GpxWriter } from '@core/session/gpxWriter';
import type { Session } from '@core/session/session';
import type { SessionNotes } from '@core/session/sessionNotes';
import { HOUR_MS } from '@core/units/time';
import type { SessionRecorder } from '@data/history/sessionRecorder';
import type { SessionRepository } from '@data/history/sessionRepository';

import type { CoreServices } from '../coreServices';
import type { WatchTransition } from '../watch/watchService';

const OVERVIEW_UPDATE_INTERVAL_MS = 4 * HOUR_MS;

/** Records this phone's watches, and reads, annotates, exports and deletes their sessions. */
export class HistoryService {
  private readonly changes = new Emitter<string>();
  /** Receives the id of each session that was saved or annotated. */
  readonly subscribeToChanges = this.changes.subscribe;
  /** Receives the id of each deleted session, at least once. */
  readonly subscribeToDeletions: SessionRepository['subscribeToDeletions'];
  private readonly overviewUpdate = new Throttle(OVERVIEW_UPDATE_INTERVAL_MS);
  private recorder: SessionRecorder | null = null;

  constructor(
    private readonly core: CoreServices,
    private readonly repository: SessionRepository,
  ) {
    this.subscribeToDeletions = repository.subscribeToDeletions;
    core.watch.subscribeToTransitions((transition) => this.recordTransition(transition));
  }

  /** Resolves to null for an unknown id. Rejects when the session cannot be read. */
  readSession(sessionId: string): Promise<Session | null> {
    if (this.core.watch.isRunning(sessionId)) this.recorder?.saveSession();
    return this.repository.readSession(sessionId);
  }

  /** Resolves to whether `notes` were stored. A failed write is retried while the app runs. */
  async saveNotes(sessionId: string, notes: SessionNotes): Promise<boolean> {
    const isSaved = await this.repository.writeNotes(sessionId, notes);
    this.changes.emit(sessionId);
    return isSaved;
  }

  /** Opens the share sheet with the whole track. Resolves to whether that succeeded. */
  exportGpx(session: Session): Promise<boolean> {
    return runGuarded('history.exportGpx', async () => {
      const writer = new GpxWriter(session);
      await this.repository.streamTrack(session.id, (fixes) => writer.appendFixes(fixes));
      // Reading every chunk can reveal a corrupt one that the cached overview concealed.
      this.changes.emit(session.id);
      await this.core.ports.sharing.shareFile({
        name: getGpxFileName(session),
        mimeType: GPX_MIME_TYPE,
        content: writer.buildDocument(),
      });
    });
  }

  /** Resolves to whether the session is gone. The running session is never deleted. */
  async deleteSession(sessionId: string): Promise<boolean> {
    if (this.core.watch.isRunning(sessionId)) return false;
    return this.repository.deleteSession(sessionId).catch(() => false);
  }

  private recordTransition({ previous, next }: WatchTransition): void {
    const { sessionId, startedAt, endedAt, clock } = next;
    if (!previous) this.recorder = this.repository.createRecorder({ id: sessionId, startedAt });
    if (this.recorder?.recordState(next)) this.changes.emit(sessionId);
    if (endedAt !== null) this.recorder = null;
    // Reading extends the cached overview, which keeps a long watch quick to open.
    if (this.overviewUpdate.tryAcquire(clock.monotonicMs)) {
      void runGuarded('Overview update', () => this.repository.readSession(sessionId));
    }
  }
}
