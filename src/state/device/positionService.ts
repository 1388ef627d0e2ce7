import { createStore } from 'zustand/vanilla';

import { getStaleTimeoutMs } from '@core/settings/settings';
import { isValidFix, type Fix, type RawFix } from '@core/watch/fix';
import { classifyTimestamp, createFixTimeline } from '@core/watch/fixTimeline';
import type { Ports } from '@ports/ports';

import type { SettingsService } from '../settings/settingsService';
import type { DeviceInputs } from './deviceInputs';

/** This phone's position, with or without a running watch. */
export class PositionService {
  /** `fix` has any accuracy and the provider's timestamp. It is null once it has gone stale. */
  readonly store = createStore<{ fix: Fix | null }>(() => ({ fix: null }));
  private timeline = createFixTimeline();
  private receivedAt = 0;

  constructor(
    private readonly ports: Ports,
    private readonly settings: SettingsService,
    inputs: DeviceInputs,
  ) {
    inputs.subscribe((event) => {
      if (event.type === 'fix') this.handleFix(event.fix);
      this.expireStaleFix();
    });
  }

  /** Provider timestamp minus wall time, or 0 without a current fix. */
  getClockOffsetMs(): number {
    return this.store.getState().fix ? this.timeline.offsetMs : 0;
  }

  private handleFix(fix: RawFix): void {
    if (!isValidFix(fix)) return;
    const { wallMs, monotonicMs } = this.ports.clock.read();
    const { timeline, freshness } = classifyTimestamp(
      this.timeline,
      { timestamp: fix.t, arrivedAt: wallMs },
      getStaleTimeoutMs(this.settings.store.getState()),
    );
    this.timeline = timeline;
    if (freshness !== 'fresh') return;
    this.receivedAt = monotonicMs;
    this.store.setState({ fix });
  }

  private expireStaleFix(): void {
    const ageMs = this.ports.clock.read().monotonicMs - this.receivedAt;
    const isStale = ageMs >= getStaleTimeoutMs(this.settings.store.getState());
    if (isStale && this.store.getState().fix) this.store.setState({ fix: null });
  }
}
