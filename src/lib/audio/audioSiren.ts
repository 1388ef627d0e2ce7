import type { SoundId } from '@core/alarms/sounds';
import type { Siren } from '@ports/alarmOutput';

import { setBackgroundAudioMode } from './audioMode';
import { LoopingPlayer } from './loopingPlayer';
import { SOUND_ASSETS } from './soundAssets';

export interface AudioSirenOptions {
  /** Sets the system volume, from 0 to 1. The player itself always runs at full volume. */
  setSystemVolume(volume: number): Promise<unknown>;
  restoreSystemVolume?(): Promise<unknown>;
}

export interface AudioSiren extends Siren {
  /** Returns the system volume to the user's own, unless a sound is playing. */
  restoreVolume(): Promise<void>;
}

export function createAudioSiren({
  setSystemVolume,
  restoreSystemVolume,
}: AudioSirenOptions): AudioSiren {
  let player: LoopingPlayer | null = null;
  let shouldPlay = false;

  function selectSound(sound: SoundId): LoopingPlayer {
    if (player?.asset === SOUND_ASSETS[sound]) return player;
    player?.release();
    player = new LoopingPlayer(SOUND_ASSETS[sound]);
    return player;
  }

  async function loadSound(sound: SoundId): Promise<void> {
    if (!shouldPlay) selectSound(sound).load();
  }

  async function resumePlayback(): Promise<void> {
    if (shouldPlay) player?.ensurePlaying();
  }

  return {
    async prepare({ sound, volume }) {
      await Promise.all([setSystemVolume(volume), setBackgroundAudioMode(), loadSound(sound)]);
    },

    async play({ sound, volume }) {
      shouldPlay = true;
      selectSound(sound);
      // Playback waits for no other call. It is retried in case the previous mode refused it.
      await Promise.all([
        setSystemVolume(volume),
        setBackgroundAudioMode().then(resumePlayback),
        resumePlayback(),
      ]);
    },

    async stop() {
      shouldPlay = false;
      player?.release();
    },

    async restoreVolume() {
      if (!shouldPlay) await restoreSystemVolume?.();
    },
  };
}
