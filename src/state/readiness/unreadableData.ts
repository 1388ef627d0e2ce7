import { parseSessionKey } from '@data/history/sessionKeys';

/** A damaged session has no bearing on the watch, and its own screen reports it. */
export function hasUnreadableAppData(unreadableKeys: string[]): boolean {
  return unreadableKeys.some((key) => parseSessionKey(key) === null);
}
