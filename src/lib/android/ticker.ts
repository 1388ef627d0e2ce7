import { Emitter } from '@core/runtime/emitter';
import { runGuarded } from '@core/runtime/runGuarded';
import { Throttle } from '@core/runtime/throttle';
import type { Clock, Ticker } from '@ports/time';

import { setBackgroundAudioMode } from '../audio/audioMode';
import { LoopingPlayer } from '../audio/loopingPlayer';

const TICK_INTERVAL_MS = 1000;
/** Merges the sources into about one tick a second, with an allowance for jitter. */
const MIN_TICK_SPACING_MS = 800;

/**
 * Android stops JavaScript timers with the screen. A player that loops silence holds a CPU wake
 * lock and reports its status every second from native code, so its events are the background tick.
 */
export function createAndroidTicker(clock: Clock, subscribeToWakeups: Ticker['subscribe']): Ticker {
  const ticks = new Emitter();
  const spacing = new Throttle(MIN_TICK_SPACING_MS);
  const player = new LoopingPlayer(require('@assets/sounds/silence.wav'), handlePlayerStatus);
  let isBackgroundEnabled = false;

  function emitTick(): void {
    if (spacing.tryAcquire(clock.read().monotonicMs)) ticks.emit();
  }

  function handlePlayerStatus(): void {
    // The status that reports a pause is the last one, so playback has to resume from here.
    if (isBackgroundEnabled) {
      void runGuarded('Resuming the tick player', () => player.ensurePlaying());
    }
    emitTick();
  }

  // Set at startup: playing in the default mode would take audio focus and stop the user's music.
  void runGuarded('setBackgroundAudioMode', setBackgroundAudioMode);
  setInterval(emitTick, TICK_INTERVAL_MS);
  subscribeToWakeups(emitTick);

  return {
    subscribe: ticks.subscribe,
    async setBackgroundEnabled(isEnabled) {
      isBackgroundEnabled = isEnabled;
      if (isEnabled) player.ensurePlaying();
      else player.release();
    },
  };
}
