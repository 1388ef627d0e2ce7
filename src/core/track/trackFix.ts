import type { Fix } from '../watch/fix';

export interface TrackFix extends Fix {
  /** Whether the fix was accurate enough to be judged when it was recorded. */
  isAccepted: boolean;
}
