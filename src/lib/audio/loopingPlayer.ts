import { createAudioPlayer, type AudioPlayer } from 'expo-audio';

const STATUS_INTERVAL_MS = 1000;
/** A native player that has failed ignores `play`, so one that stays paused this long is replaced. */
const START_TIMEOUT_MS = 5000;

/** Loops one bundled sound. Every method is synchronous, so calls take effect in order. */
export class LoopingPlayer {
  private player: AudioPlayer | null = null;
  private startRequestedAt: number | null = null;

  /** `onStatus` runs every `STATUS_INTERVAL_MS` of playback and on each change of state. */
  constructor(
    readonly asset: number,
    private readonly onStatus?: () => void,
  ) {}

  load(): AudioPlayer {
    if (this.player) return this.player;
    const player = createAudioPlayer(this.asset, { updateInterval: STATUS_INTERVAL_MS });
    player.loop = true;
    if (this.onStatus) player.addListener('playbackStatusUpdate', this.onStatus);
    this.player = player;
    return player;
  }

  /** Starts or resumes playback. Throws on iOS while a call holds the audio session. */
  ensurePlaying(): void {
    if (this.player?.playing) {
      this.startRequestedAt = null;
      return;
    }
    // Wall time, because `performance.now` stops when a paused player lets Android's CPU sleep.
    const nowMs = Date.now();
    if (Math.abs(nowMs - (this.startRequestedAt ?? nowMs)) >= START_TIMEOUT_MS) this.release();
    this.startRequestedAt ??= nowMs;
    this.load().play();
  }

  release(): void {
    const { player } = this;
    player?.pause();
    this.player = null;
    this.startRequestedAt = null;
    player?.remove();
    player?.release();
  }
}
