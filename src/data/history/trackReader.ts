import { getAnchorDistanceM, type SessionTimeline } from '@core/session/sessionTimeline';
import { downsampleTrack } from '@core/track/downsampleTrack';
import { isTrackFixDue, thinTrack } from '@core/track/thinning';
import type { TrackFix } from '@core/track/trackFix';

import type { DocumentStore } from '../documentStore';
import { getOverviewDocument, trackChunkFormat } from './sessionDocuments';
import type { SessionIndex } from './sessionIndex';
import { getChunkOpenedAt, type SessionRef } from './sessionKeys';

/** Chunks are added to the cached overview in batches of this size. */
const OVERVIEW_BATCH_SIZE = 16;

/** Reads stored tracks. An unreadable chunk is left out. */
export class TrackReader {
  constructor(
    private readonly documents: DocumentStore,
    private readonly index: SessionIndex,
  ) {}

  /** Reads one chunk at a time, so that other work runs between the calls to `onFixes`. */
  async streamTrack(session: SessionRef, onFixes: (fixes: TrackFix[]) => void): Promise<void> {
    let latestFix: TrackFix | undefined;
    for (const key of this.index.getChunkKeys(session, 'track')) {
      const fixes = (await this.readChunks([key])).filter((fix) => isTrackFixDue(latestFix, fix));
      latestFix = fixes.at(-1) ?? latestFix;
      onFixes(fixes);
    }
  }

  /** Every fix from `sinceMs` on, preceded by at most one chunk of older fixes. */
  readTrackSince(session: SessionRef, sinceMs: number): Promise<TrackFix[]> {
    const keys = this.index.getChunkKeys(session, 'track');
    const firstIndex = keys.findLastIndex((key) => getChunkOpenedAt(key) <= sinceMs);
    return this.readChunks(keys.slice(Math.max(0, firstIndex)));
  }

  /** Reads the cached overview and the chunks after it. Each full batch extends the cache. */
  async readOverview(session: SessionRef, timeline: SessionTimeline): Promise<TrackFix[]> {
    const overviewDocument = getOverviewDocument(session);
    const cache = await this.documents.read(overviewDocument);
    const remainingKeys = this.index
      .getChunkKeys(session, 'track')
      .filter((key) => !cache || getChunkOpenedAt(key) > cache.lastChunkOpenedAt);

    let fixes = cache?.fixes ?? [];
    let hasReadFailed = this.documents.hasReadFailed(overviewDocument.key);
    while (remainingKeys.length > 0) {
      const keys = remainingKeys.splice(0, OVERVIEW_BATCH_SIZE);
      const joinedFixes = thinTrack([...fixes, ...(await this.readChunks(keys))]);
      fixes = downsampleTrack(joinedFixes, (fix) => getAnchorDistanceM(timeline, fix));
      hasReadFailed ||= keys.some((key) => this.documents.hasReadFailed(key));
      // The last batch can still grow, and a failed read can succeed later.
      const isFinal = remainingKeys.length > 0 && !hasReadFailed;
      if (isFinal && this.index.findSession(session.id)) {
        const lastChunkOpenedAt = Math.max(...keys.map(getChunkOpenedAt));
        await this.index.writeDocument(overviewDocument, { lastChunkOpenedAt, fixes });
      }
    }
    return fixes;
  }

  private async readChunks(keys: string[]): Promise<TrackFix[]> {
    const reads = keys.map((key) => this.documents.read({ key, ...trackChunkFormat }));
    return (await Promise.all(reads)).flatMap((fixes) => fixes ?? []);
  }
}
