import { ActivityType, hasServicesEnabledAsync, type LocationTaskOptions } from 'expo-location';

import { Emitter } from '@core/runtime/emitter';
import type { RawFix } from '@core/watch/fix';
import type { LocationRequest, LocationSource } from '@ports/location';

import { DirectFeed } from '../location/directFeed';
import { getAccuracy } from '../location/locationOptions';
import { LocationTask } from '../location/locationTask';

function createTaskOptions(request: LocationRequest): LocationTaskOptions {
  return {
    accuracy: getAccuracy(request),
    activityType: ActivityType.OtherNavigation,
    // The native default is true: iOS would pause updates on a still boat and suspend the app.
    pausesUpdatesAutomatically: false,
    // Without the indicator, or with a distance filter, iOS can suspend the app too.
    showsBackgroundLocationIndicator: true,
  };
}

export function createIosLocationSource(): LocationSource {
  const batches = new Emitter<RawFix[]>();
  const task = new LocationTask((fixes) => batches.emit(fixes));
  const previewFeed = new DirectFeed((fixes) => batches.emit(fixes));

  return {
    subscribe: batches.subscribe,
    isProviderOn: hasServicesEnabledAsync,
    async setRequest(request) {
      previewFeed.close();
      if (request && request.mode !== 'preview') await task.start(createTaskOptions(request));
      else await Promise.all([task.stop(), request && previewFeed.open(request)]);
    },
  };
}
