import type { User } from '../wire/account';

/** Whether the plan that the server last reported for `user` still runs at `nowMs`. */
export function isPlanActive(user: User | null, nowMs: number): boolean {
  return user?.premiumUntil ? Date.parse(user.premiumUntil) > nowMs : false;
}
