import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Vibration } from 'react-native';

import { runGuarded } from '@core/runtime/runGuarded';
import { Throttle } from '@core/runtime/throttle';
import type { Vibrator } from '@ports/alarmOutput';
import type { Clock } from '@ports/time';

export const ALARM_VIBRATION_PATTERN_MS = [0, 1000, 500];

/** Android cancels a vibration when the screen turns off, so the pattern is restarted. */
const RESTART_INTERVAL_MS = 3000;

export function createVibrator(clock: Clock): Vibrator {
  const restart = new Throttle(RESTART_INTERVAL_MS);
  return {
    start() {
      if (!restart.tryAcquire(clock.read().monotonicMs)) return;
      Vibration.vibrate(ALARM_VIBRATION_PATTERN_MS, true);
    },
    stop() {
      restart.reset();
      Vibration.cancel();
    },
    pulse() {
      void runGuarded('impactAsync', () => impactAsync(ImpactFeedbackStyle.Medium));
    },
  };
}
