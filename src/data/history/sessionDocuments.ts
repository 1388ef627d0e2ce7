import { z } from 'zod';

import { sessionEventSchema, type SessionEvent } from '@core/session/sessionEvents';
import { sessionNotesSchema, type SessionNotes } from '@core/session/sessionNotes';
import { sessionSummarySchema, type SessionSummary } from '@core/session/sessionSummary';
import { decodeTrack, encodeTrack } from '@core/track/trackCodec';
import type { TrackFix } from '@core/track/trackFix';

import type { DocumentFormat } from '../documentFormat';
import type { DocumentDefinition } from '../documentStore';
import { getSessionPrefix, getTombstoneKey, type SessionRef } from './sessionKeys';

/** The downsampled fixes of every track chunk opened up to `lastChunkOpenedAt`. */
interface OverviewCache {
  lastChunkOpenedAt: number;
  fixes: TrackFix[];
}

const encodedTrackSchema = z.string().transform(decodeTrack);

export const trackChunkFormat: DocumentFormat<TrackFix[]> = {
  schema: encodedTrackSchema,
  encode: encodeTrack,
};

export const eventChunkFormat: DocumentFormat<SessionEvent[]> = {
  schema: z.array(sessionEventSchema),
};

const overviewFormat: DocumentFormat<OverviewCache> = {
  schema: z.object({ lastChunkOpenedAt: z.number(), fixes: encodedTrackSchema }),
  encode: (cache) => ({ ...cache, fixes: encodeTrack(cache.fixes) }),
};

export function getSummaryDocument(session: SessionRef): DocumentDefinition<SessionSummary> {
  return { key: `${getSessionPrefix(session)}summary`, schema: sessionSummarySchema };
}

export function getNotesDocument(session: SessionRef): DocumentDefinition<SessionNotes> {
  return { key: `${getSessionPrefix(session)}notes`, schema: sessionNotesSchema };
}

export function getOverviewDocument(session: SessionRef): DocumentDefinition<OverviewCache> {
  return { key: `${getSessionPrefix(session)}overview`, ...overviewFormat };
}

export function getTombstoneDocument(session: SessionRef): DocumentDefinition<true> {
  return { key: getTombstoneKey(session), schema: z.literal(true) };
}
