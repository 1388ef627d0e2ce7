import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { RawFix } from '@core/watch/fix';

import { LatestOperation } from '../latestOperation';
import { convertToRawFix } from './rawFix';

const TASK_NAME = 'anchor-watch-location';

/** Null when iOS reports an error. The stale timeout covers the fixes that are then missing. */
type TaskData = { locations?: Location.LocationObject[] } | null;

/** The background location task. The system keeps it registered after the process has ended. */
export class LocationTask {
  private readonly registration = new LatestOperation();

  /**
   * Construct it while the bundle loads: the library unregisters a task that receives an event
   * before it is defined. A task call stays open until the result of `onFixes` settles.
   */
  constructor(onFixes: (fixes: RawFix[]) => Promise<void> | void) {
    defineTask<TaskData>(TASK_NAME, async ({ data }) => {
      if (data?.locations) await onFixes(data.locations.map(convertToRawFix));
    });
  }

  /** Starts the task, or renews its options without stopping it. */
  start(options: Location.LocationTaskOptions): Promise<void> {
    return this.registration.run(() => Location.startLocationUpdatesAsync(TASK_NAME, options));
  }

  stop(): Promise<void> {
    return this.registration.run(async (isLatest) => {
      const isStarted = await Location.hasStartedLocationUpdatesAsync(TASK_NAME);
      if (isStarted && isLatest()) await Location.stopLocationUpdatesAsync(TASK_NAME);
    });
  }
}
