import DataLoader from 'dataloader';

import { findBoatAccesses } from './access/accessQueries';
import type { Queryable } from './database/database';
import { readLiveRows, writeLiveStatuses } from './live/liveQueries';

const MAX_BATCH_SIZE = 100;

/**
 * The statements that carry most of the traffic. The calls of one event loop turn share a round
 * trip, so a request costs less as the load rises. No result is cached.
 */
export function createBatchedQueries(database: Queryable) {
  function batchQuery<Request, Row>(
    runQuery: (database: Queryable, requests: readonly Request[]) => Promise<Row[]>,
  ) {
    const loader = new DataLoader<Request, Row>((requests) => runQuery(database, requests), {
      cache: false,
      maxBatchSize: MAX_BATCH_SIZE,
      batchScheduleFn: setImmediate,
    });
    return (request: Request) => loader.load(request);
  }

  return {
    findBoatAccess: batchQuery(findBoatAccesses),
    readLiveRow: batchQuery(readLiveRows),
    writeLiveStatus: batchQuery(writeLiveStatuses),
  };
}

export type BatchedQueries = ReturnType<typeof createBatchedQueries>;
