import { createStore } from 'zustand/vanilla';

import type { SoundId } from '@core/alarms/sounds';
import { runGuarded } from '@core/runtime/runGuarded';

import type { CoreServices } from '../coreServices';

const PREVIEW_DURATION_MS = 3000;

/** Plays a short sample through the siren, which an alarm can take over at any time. */
export class SoundPreview {
  /** `sound` is null while no preview plays. */
  readonly store = createStore<{ sound: SoundId | null }>(() => ({ sound: null }));
  private endsAt = 0;

  constructor(private readonly services: CoreServices) {
    const { inputs, outputs, ports } = services;
    inputs.subscribe(() => {
      // Without a watch there are no ticks in the background, so locking ends the preview at once.
      const isInBackground = !inputs.store.getState().isForeground;
      if (isInBackground || ports.clock.read().monotonicMs >= this.endsAt) this.stop();
    });
    outputs.store.subscribe(() => {
      if (this.isAlarmSounding()) this.stop();
    });
  }

  /** Plays `sound` at the alarm volume. Does nothing while an alarm sounds. */
  play(sound: SoundId): void {
    const { ports, settings } = this.services;
    if (this.isAlarmSounding()) return;
    this.endsAt = ports.clock.read().monotonicMs + PREVIEW_DURATION_MS;
    this.store.setState({ sound });
    const { volume } = settings.store.getState();
    void runGuarded('siren.play', () => ports.siren.play({ sound, volume }));
  }

  /** Ends the preview. It leaves the siren alone while an alarm sounds. */
  stop(): void {
    if (this.store.getState().sound === null) return;
    this.store.setState({ sound: null });
    if (this.isAlarmSounding()) return;
    void runGuarded('siren.stop', () => this.services.ports.siren.stop());
  }

  private isAlarmSounding(): boolean {
    return this.services.outputs.store.getState().alerts.some(({ phase }) => phase === 'sounding');
  }
}
