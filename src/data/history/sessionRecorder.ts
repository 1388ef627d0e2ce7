import { Throttle } from '@core/runtime/throttle';
import { getSessionEvents, type SessionEvent } from '@core/session/sessionEvents';
import { createSessionSummary } from '@core/session/sessionSummary';
import { isTrackFixDue } from '@core/track/thinning';
import type { TrackFix } from '@core/track/trackFix';
import { WATCH_SAVE_INTERVAL_MS, type WatchState } from '@core/watch/watchState';

import { ChunkWriter } from './chunkWriter';
import { eventChunkFormat, getSummaryDocument, trackChunkFormat } from './sessionDocuments';
import type { SessionIndex } from './sessionIndex';
import { getChunkPrefix, type SessionRef } from './sessionKeys';

/** One hour of a thinned track. */
const FIXES_PER_CHUNK = 360;
const EVENTS_PER_CHUNK = 12;

/**
 * Writes one session from the states of its watch. It never reads: after a restart a new recorder
 * opens new chunks, so recording does not depend on what is stored being readable.
 */
export class SessionRecorder {
  private readonly track: ChunkWriter<TrackFix>;
  private readonly events: ChunkWriter<SessionEvent>;
  private readonly periodicSave = new Throttle(WATCH_SAVE_INTERVAL_MS);
  private state: WatchState | null = null;
  private latestTrackFix: TrackFix | undefined;

  constructor(
    private readonly index: SessionIndex,
    private readonly session: SessionRef,
    writerId: string,
  ) {
    this.track = new ChunkWriter({
      index,
      writerId,
      chunkPrefix: getChunkPrefix(session, 'track'),
      format: trackChunkFormat,
      maxItemCount: FIXES_PER_CHUNK,
    });
    this.events = new ChunkWriter({
      index,
      writerId,
      chunkPrefix: getChunkPrefix(session, 'events'),
      format: eventChunkFormat,
      maxItemCount: EVENTS_PER_CHUNK,
    });
  }

  /** Takes every state in order. Returns whether it saved: on events, at the end and each minute. */
  recordState(state: WatchState): boolean {
    const { nowMs } = state.clock;
    const events = getSessionEvents(this.state, state);
    this.state = state;
    this.recordFix(state);
    for (const event of events) this.events.appendItem(event, nowMs);
    this.events.saveChunk();

    const isSaveDue = state.endedAt !== null || this.periodicSave.tryAcquire(nowMs);
    if (isSaveDue) this.saveSession();
    else if (events.length > 0) this.saveSummary(state);
    return isSaveDue || events.length > 0;
  }

  /** Saves everything recorded so far. */
  saveSession(): void {
    if (!this.state) return;
    this.saveSummary(this.state);
    if (this.state.endedAt === null) {
      this.track.saveChunk();
    } else {
      this.track.closeChunk();
      this.events.closeChunk();
    }
  }

  private saveSummary(state: WatchState): void {
    void this.index.writeDocument(getSummaryDocument(this.session), createSessionSummary(state), {
      isRewrittenOften: state.endedAt === null,
    });
  }

  private recordFix({ latestFix, acceptedFix, clock }: WatchState): void {
    if (!latestFix || !isTrackFixDue(this.latestTrackFix, latestFix)) return;
    this.latestTrackFix = { ...latestFix, isAccepted: latestFix.t === acceptedFix?.t };
    this.track.appendItem(this.latestTrackFix, clock.nowMs);
  }
}
