import { hasServicesEnabledAsync, type LocationTaskOptions } from 'expo-location';

import { Emitter } from '@core/runtime/emitter';
import { runGuarded } from '@core/runtime/runGuarded';
import type { RawFix } from '@core/watch/fix';
import type { LocationRequest, LocationSource } from '@ports/location';
import type { Ports } from '@ports/ports';

import { DirectFeed } from '../location/directFeed';
import { createLocationOptions } from '../location/locationOptions';
import { LocationTask } from '../location/locationTask';
import { RuntimeLock } from './runtimeLock';

/** The direct feed is reopened when its next fix is overdue by this long. */
const FEED_TIMEOUT_MS = 10_000;

function getServiceTitle({ mode }: LocationRequest): string {
  if (mode === 'test') return 'Testing the alarm';
  return mode === 'crew' ? 'On watch as crew' : 'Anchor watch is on';
}

function createTaskOptions(request: LocationRequest): LocationTaskOptions {
  return {
    ...createLocationOptions(request),
    foregroundService: {
      notificationTitle: getServiceTitle(request),
      notificationBody: 'Tap to open Riding Light.',
      killServiceOnDestroy: false,
    },
  };
}

/**
 * The task owns the foreground service, but its fixes pass through the job scheduler, which can
 * delay or drop them. A direct feed runs beside it, and both go to the same listeners.
 */
export class AndroidLocationSource implements LocationSource {
  private readonly fixes = new Emitter<RawFix[]>();
  readonly subscribe = this.fixes.subscribe;
  readonly isProviderOn = hasServicesEnabledAsync;
  private readonly task = new LocationTask((fixes) => this.handleTaskFixes(fixes));
  private readonly feed = new DirectFeed((fixes) => this.handleFeedFixes(fixes));
  private readonly runtimeLock = new RuntimeLock();
  private backgroundRequest: LocationRequest | null = null;
  private hasTaskDelivered = false;
  private feedActiveAt = -Infinity;

  constructor(private readonly ports: Pick<Ports, 'clock' | 'ticker' | 'lifecycle'>) {
    if (ports.lifecycle.isForeground()) this.runtimeLock.release();
    ports.ticker.subscribe(() => this.reopenOverdueFeed());
    ports.lifecycle.subscribe((isForeground) => {
      // The library suspends the feed during this transition, so the next tick reopens it.
      if (!isForeground) this.feedActiveAt = -Infinity;
    });
  }

  async setRequest(request: LocationRequest | null): Promise<void> {
    this.feed.close();
    this.feedActiveAt = -Infinity;
    if (request && request.mode !== 'preview') {
      this.backgroundRequest = request;
      // The service cannot start from the background. A registered task continues unchanged.
      if (this.ports.lifecycle.isForeground()) await this.task.start(createTaskOptions(request));
      return;
    }
    this.backgroundRequest = null;
    this.hasTaskDelivered = false;
    this.runtimeLock.release();
    await Promise.all([this.task.stop(), request && this.feed.open(request)]);
  }

  private handleTaskFixes(fixes: RawFix[]): Promise<void> {
    this.hasTaskDelivered = true;
    this.fixes.emit(fixes);
    return this.runtimeLock.acquire();
  }

  private handleFeedFixes(fixes: RawFix[]): void {
    this.feedActiveAt = this.ports.clock.read().monotonicMs;
    this.fixes.emit(fixes);
  }

  private reopenOverdueFeed(): void {
    const request = this.backgroundRequest;
    if (!request) return;
    // The first fix shows the watch as armed, so on screen it has to prove that the task works.
    if (!this.hasTaskDelivered && this.ports.lifecycle.isForeground()) return;

    const { monotonicMs } = this.ports.clock.read();
    if (monotonicMs - this.feedActiveAt < request.intervalS * 1000 + FEED_TIMEOUT_MS) return;
    this.feedActiveAt = monotonicMs;
    void runGuarded('Opening the direct location feed', () => this.feed.open(request));
  }
}
