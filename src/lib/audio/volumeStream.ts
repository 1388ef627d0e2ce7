import { runGuarded } from '@core/runtime/runGuarded';

import { LatestOperation } from '../latestOperation';
import type { AudioSirenOptions } from './audioSiren';

/** Android rounds a volume down to a step, and its alarm stream can have as few as seven. */
const MAX_ROUNDING_ERROR = 0.14;
const FLOAT_TOLERANCE = 0.01;

interface NativeVolume {
  readVolume(): Promise<number>;
  writeVolume(volume: number): Promise<void>;
}

/** One system volume, from 0 to 1, that the app overrides and later restores. */
export class VolumeStream {
  private readonly operation = new LatestOperation();
  /** `userVolume` is null until it has been read. */
  private override: { appVolume: number; userVolume: number | null } | null = null;

  constructor(private readonly native: NativeVolume) {}

  overrideVolume(appVolume: number): Promise<void> {
    if (this.override) this.override.appVolume = appVolume;
    else this.startOverride(appVolume);
    return this.operation.run(() => this.native.writeVolume(appVolume));
  }

  /** Keeps a volume that the user has changed since. Repeating it retries a refused write. */
  async restoreVolume(): Promise<void> {
    if (!this.override) return;
    const { appVolume, userVolume } = this.override;
    await this.operation.run(async (isLatest) => {
      const volume = await this.native.readVolume();
      if (!isLatest()) return;
      const isAppVolume = Math.abs(volume - appVolume) < MAX_ROUNDING_ERROR;
      const isRestored = userVolume === null || Math.abs(volume - userVolume) < FLOAT_TOLERANCE;
      if (isAppVolume && !isRestored) await this.native.writeVolume(userVolume);
      else this.override = null;
    });
  }

  /** The write does not wait for this read. Native calls run in order, so the read precedes it. */
  private startOverride(appVolume: number): void {
    const override: typeof this.override = { appVolume, userVolume: null };
    this.override = override;
    void runGuarded('Reading the system volume', async () => {
      override.userVolume = await this.native.readVolume();
    });
  }
}

export function createVolumeControl(streams: VolumeStream[]): AudioSirenOptions {
  return {
    setSystemVolume: (volume) =>
      Promise.all(streams.map((stream) => stream.overrideVolume(volume))),
    restoreSystemVolume: () => Promise.all(streams.map((stream) => stream.restoreVolume())),
  };
}
