import type { AppProcess } from './appProcess';
import { Accuracy, createLocation, LocationReceiver } from './locationReceiver';
import { IS_ANDROID, type PhoneState } from './phoneState';

const IOS_PAUSE_DELAY_S = 300;
/** Without a foreground service, Android gives a background app a few fixes an hour. */
const ANDROID_THROTTLED_INTERVAL_S = 900;
const HEADLESS_RUNTIME_TIMEOUT_S = 2;

/** Location updates and the background task, behind expo-location and expo-task-manager. */
export class LocationSystem {
  /** The registration, which outlives the process. */
  task: LocationReceiver | null = null;
  isServiceRunning = false;
  /** When the app's code last received a fix. */
  lastDeliveryS = 0;
  private taskExecutor = null;
  private taskQueue = [];
  private taskQueuedAtS = 0;
  private newestTaskTimestamp = 0;
  private openTaskCallCount = 0;
  private lastTaskCallEndS = 0;
  private stillSince = { elapsedS: 0, distanceM: NaN };
  private readonly feeds = new Map<LocationReceiver, (location) => void>();

  constructor(private readonly state: PhoneState) {}

  getFeedCount() {
    return this.feeds.size;
  }

  keepsProcessRunning() {
    if (IS_ANDROID) return this.isServiceRunning;
    return this.task !== null && !this.task.isPaused && this.state.conditions.isLocationOn;
  }

  isHeadlessRuntimeExpired() {
    const idleS = this.state.elapsedS - this.lastTaskCallEndS;
    return this.openTaskCallCount === 0 && idleS >= HEADLESS_RUNTIME_TIMEOUT_S;
  }

  /** Delivers a last known position through the task, as both systems can. */
  deliverCachedFix({ distanceM, ageS }) {
    const location = createLocation(distanceM, 5, this.state.wallMs - ageS * 1000);
    void this.callTask({ data: { locations: [location] }, error: null });
  }

  advanceSecond() {
    if (!IS_ANDROID) this.pauseWhenStill();
    this.advanceFeeds();
    this.advanceTask();
  }

  handleAppStateChange() {
    for (const feed of this.feeds.keys()) feed.isPaused = !this.state.isForeground;
  }

  handleProcessEnd({ restartsService }) {
    this.isServiceRunning &&= restartsService;
    this.feeds.clear();
    this.taskExecutor = null;
    this.newestTaskTimestamp = 0;
    this.openTaskCallCount = 0;
  }

  createTaskManagerModule() {
    return {
      defineTask: (_taskName, executor) => {
        this.taskExecutor = executor;
      },
    };
  }

  createLocationModule(process: AppProcess) {
    return {
      Accuracy,
      ActivityType: { OtherNavigation: 4 },
      ...process.createNativeCalls({
        hasServicesEnabledAsync: () => this.state.conditions.isLocationOn,
        hasStartedLocationUpdatesAsync: () => this.task !== null,
        startLocationUpdatesAsync: (_taskName, options) => this.startTask(options),
        stopLocationUpdatesAsync: () => this.stopTask(),
        watchPositionAsync: (options, callback) => this.openFeed(options, callback),
      }),
    };
  }

  private requirePermission() {
    const { locationPermission } = this.state.conditions;
    if (!['whileUsing', 'always'].includes(locationPermission)) {
      throw new Error(`Location permission is ${locationPermission}`);
    }
  }

  private startTask(options) {
    this.requirePermission();
    const startsService = IS_ANDROID && options.foregroundService !== undefined;
    if (startsService && !this.state.isForeground) {
      throw new Error('A foreground service cannot start in the background');
    }
    this.isServiceRunning = startsService;
    this.task = new LocationReceiver(this.state, options);
    // With location off, Android makes no request and still resolves the call.
    this.task.isPaused = IS_ANDROID && !this.state.conditions.isLocationOn;
  }

  private stopTask() {
    if (!this.task) throw new Error('The task is not registered');
    this.task = null;
    this.taskQueue = [];
    this.isServiceRunning = false;
  }

  private openFeed(options, callback) {
    this.requirePermission();
    const feed = new LocationReceiver(this.state, options);
    this.feeds.set(feed, callback);
    return { remove: () => this.feeds.delete(feed) };
  }

  private pauseWhenStill() {
    const { elapsedS, conditions, isForeground } = this.state;
    if (isForeground || conditions.distanceM !== this.stillSince.distanceM) {
      this.stillSince = { elapsedS, distanceM: conditions.distanceM };
    }
    const mayPause = this.task && (this.task.options.pausesUpdatesAutomatically ?? true);
    if (mayPause && elapsedS - this.stillSince.elapsedS >= IOS_PAUSE_DELAY_S) {
      this.task.isPaused = true;
    }
  }

  private advanceFeeds() {
    const { process, isForeground, elapsedS } = this.state;
    if (!process || process.isFrozen || !(isForeground || this.isServiceRunning)) return;
    for (const [feed, callback] of [...this.feeds]) {
      const location = feed.takeFix();
      if (!location) continue;
      this.lastDeliveryS = elapsedS;
      process.runCode(() => callback(location));
    }
  }

  private advanceTask() {
    const { elapsedS, isForeground, conditions } = this.state;
    const isThrottled = IS_ANDROID && !isForeground && !this.isServiceRunning;
    if (isThrottled && elapsedS % ANDROID_THROTTLED_INTERVAL_S !== 0) return;

    const location = this.task?.takeFix();
    // For the life of a process, Android's task drops a fix that is not newer than the last one.
    if (location && (!IS_ANDROID || location.timestamp > this.newestTaskTimestamp)) {
      this.newestTaskTimestamp = location.timestamp;
      if (this.taskQueue.length === 0) this.taskQueuedAtS = elapsedS;
      this.taskQueue.push(location);
    }
    const delayS = IS_ANDROID ? conditions.taskDelayS : 0;
    if (this.taskQueue.length === 0 || elapsedS - this.taskQueuedAtS < delayS) return;
    void this.callTask({ data: { locations: this.taskQueue.splice(0) }, error: null });
  }

  private async callTask(body) {
    const process = this.state.wakeProcess('task');
    if (!process) return;
    if (!this.taskExecutor) return this.stopTask();

    this.lastDeliveryS = this.state.elapsedS;
    this.openTaskCallCount += 1;
    await process.runCode(() => this.taskExecutor(body));
    this.openTaskCallCount -= 1;
    this.lastTaskCallEndS = this.state.elapsedS;
  }
}
