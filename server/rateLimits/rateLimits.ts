import type { Request } from 'express';
import { ipKeyGenerator } from 'express-rate-limit';

import { RefusalError } from '@core/wire/refusal';

import type { Queryable } from '../database/database';
import { hashSecret } from '../secrets';
import { decrementAttemptCount, incrementAttemptCount } from './rateLimitQueries';

/** Limits by IP address are generous, because a whole marina can share one. */
const RATE_LIMITS = {
  codeByEmail: { maxCount: 5, windowS: 900 },
  codeByIp: { maxCount: 100, windowS: 3600 },
  signInByEmail: { maxCount: 20, windowS: 3600 },
  signInByIp: { maxCount: 50, windowS: 900 },
  joinByIp: { maxCount: 20, windowS: 900 },
  purchaseByAccount: { maxCount: 30, windowS: 900 },
};

type RateLimitName = keyof typeof RATE_LIMITS;

/** The client's IPv4 address, or its IPv6 subnet. */
export function getIpKey(request: Request): string {
  return ipKeyGenerator(request.ip ?? '');
}

/** Counts an attempt before it is made, so that concurrent guesses cannot exceed the limit. */
export async function consumeAttempt(database: Queryable, name: RateLimitName, key: string) {
  const { maxCount, windowS } = RATE_LIMITS[name];
  const { attemptCount, remainingS } = await incrementAttemptCount(
    database,
    hashKey(name, key),
    windowS,
  );
  if (attemptCount <= maxCount) return;
  const message = `Too many tries. Try again in ${Math.ceil(remainingS / 60)} min.`;
  throw new RefusalError('too_many_attempts', message, remainingS);
}

/** Subtracts a successful attempt, for limits that count only failures. */
export function refundAttempt(database: Queryable, name: RateLimitName, key: string) {
  return decrementAttemptCount(database, hashKey(name, key));
}

function hashKey(name: RateLimitName, key: string): Buffer {
  return hashSecret(`${name}:${key}`);
}
