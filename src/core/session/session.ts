import type { TrackFix } from '../track/trackFix';
import { formatPosition } from '../units/angle';
import type { SessionNotes } from './sessionNotes';
import type { SessionSummary } from './sessionSummary';
import type { SessionTimeline } from './sessionTimeline';

/** One row of History. */
export interface SessionListEntry {
  id: string;
  startedAt: number;
  /** Null when too little of the session can be read to summarise it. */
  summary: SessionSummary | null;
  notes: SessionNotes;
}

export interface Session {
  id: string;
  summary: SessionSummary;
  notes: SessionNotes;
  timeline: SessionTimeline;
  /** The track, downsampled to at most `MAX_OVERVIEW_FIX_COUNT` fixes. */
  overview: TrackFix[];
  /** Whether any stored part is corrupt or could not be read. */
  isIncomplete: boolean;
}

export function getSessionTitle(notes: SessionNotes, summary: SessionSummary): string {
  return notes.name || formatPosition(summary.setup.anchor);
}
