import { setImmediate as flushPromises } from 'node:timers/promises';

import type { Services } from '@state/services';

import { createSetup } from '../../support/fixtures';
import { MemoryStorage } from '../../support/memoryStorage';
import { AppProcess, type NativeFault } from './appProcess';
import { AudioSystem } from './audioSystem';
import {
  createAsyncStorageModule,
  createDeviceModules,
  createSecureStoreModule,
} from './deviceModules';
import { ExpoNotifications } from './expoNotifications';
import { loadReleaseEntry } from './loadReleaseEntry';
import { LocationSystem } from './locationSystem';
import { NotificationCenter } from './notificationCenter';
import { createNotifyKitModule } from './notifyKitModule';
import {
  createLocationPermissionCalls,
  createNotificationPermissionCalls,
} from './permissionCalls';
import { createConditions, IS_ANDROID, PhoneState, type Conditions } from './phoneState';
import { installRuntimeGlobals } from './runtimeGlobals';

const BACKGROUND_GRACE_S = 10;
/** The share of a second that a sleeping CPU spends on the events that wake it. */
const SLEEPING_CPU_AWAKE_MS = 20;

/** An Android phone or an iPhone that runs the release entry. A test uses one at a time. */
export class PhoneModel {
  readonly conditions = createConditions();
  readonly state = new PhoneState(this.conditions, (cause) => this.wakeProcess(cause));
  readonly storage = new MemoryStorage();
  readonly audio = new AudioSystem(this.state);
  readonly location = new LocationSystem(this.state);
  readonly notifications = new NotificationCenter(this.state);
  /** By function name. Each fault applies to the next call only. */
  readonly nativeFaults = new Map<string, NativeFault>();
  readonly warnings: string[] = [];
  /** The services of the current process. */
  services: Services | null = null;
  private readonly expoNotifications = new ExpoNotifications(this.state, this.notifications);
  private readonly keychain = new Map();

  constructor() {
    installRuntimeGlobals(this.state, this.warnings);
  }

  /** Android ignores playback from a background app that has no foreground service. */
  getSirenSound() {
    const isIgnored = IS_ANDROID && !this.state.isForeground && !this.location.isServiceRunning;
    return isIgnored || this.state.process?.isFrozen ? null : this.audio.getAudibleSound();
  }

  isAudible() {
    return this.getSirenSound() !== null || this.notifications.isAudible();
  }

  getNotificationTitles() {
    return [...this.notifications.delivered.values()].map(({ title }) => title);
  }

  isProcessRunning() {
    const { process, isForeground } = this.state;
    if (!process || process.isFrozen) return false;
    const hasBackgroundAudio = !IS_ANDROID && this.audio.isPlaying();
    return (
      isForeground ||
      process.graceS > 0 ||
      this.location.keepsProcessRunning() ||
      hasBackgroundAudio
    );
  }

  async openApp() {
    if (this.state.process) this.state.process.isFrozen = false;
    this.setForeground(true);
    const process = this.state.process ?? this.launchProcess();
    process.isOwnedByTaskManager = false;
    await flushPromises();
  }

  async lockScreen() {
    const { process } = this.state;
    if (process) process.graceS = BACKGROUND_GRACE_S;
    if (process && IS_ANDROID) process.isVibrating = false;
    this.setForeground(false);
    this.audio.handleBackground();
    await flushPromises();
  }

  /** `restartsService` is Android restarting the foreground service, as it may after low memory. */
  killProcess({ restartsService = false } = {}) {
    if (this.state.process) this.state.process.isAlive = false;
    this.state.process = null;
    this.state.isForeground = false;
    this.services = null;
    this.audio.handleProcessEnd();
    this.location.handleProcessEnd({ restartsService });
  }

  /** The process receives no events until `openApp`, as under a maker's battery manager. */
  freezeProcess() {
    if (this.state.process) this.state.process.isFrozen = true;
  }

  changeClock(offsetS: number) {
    this.state.wallMs += offsetS * 1000;
  }

  async pressNotificationButton(title: string) {
    const buttons = [...this.notifications.delivered.values()].flatMap(({ buttons }) => buttons);
    const button = buttons.find((candidate) => candidate.title === title);
    if (!button) throw new Error(`No notification has a button titled "${title}"`);
    button.press();
    if (button.opensApp) await this.openApp();
    await flushPromises();
  }

  async advanceTime(seconds: number) {
    for (let second = 0; second < seconds; second++) {
      this.state.elapsedS += 1;
      this.state.wallMs += 1000;
      if (this.state.process) this.advanceProcess(this.state.process);
      this.notifications.advanceSecond();
      this.location.advanceSecond();
      await flushPromises();
    }
  }

  private advanceProcess(process: AppProcess) {
    const { isForeground } = this.state;
    const isRunning = this.isProcessRunning();
    const holdsWakeLock = isRunning && this.audio.isPlaying();
    const isCpuAsleep = !isForeground && !(IS_ANDROID ? holdsWakeLock : isRunning);
    process.awakeMs += isCpuAsleep ? SLEEPING_CPU_AWAKE_MS : 1000;
    process.graceS -= 1;
    if (!isRunning) return;

    if (process.isOwnedByTaskManager && this.location.isHeadlessRuntimeExpired()) {
      return this.killProcess({ restartsService: true });
    }
    process.advanceDelayedCalls();
    if (isForeground || !IS_ANDROID) process.advanceTimers();
    this.audio.emitPlayerStatuses();
  }

  private setForeground(isForeground: boolean) {
    if (this.state.isForeground === isForeground) return;
    this.state.isForeground = isForeground;
    this.state.process?.emitEvent('appState', isForeground ? 'active' : 'background');
    this.location.handleAppStateChange();
  }

  /** iOS starts React Native only when a scene connects, so never in the background. */
  private wakeProcess(cause: 'task' | 'notification') {
    if (!this.state.process && IS_ANDROID) {
      this.launchProcess().isOwnedByTaskManager = cause === 'task';
    }
    const { process } = this.state;
    if (!process || process.isFrozen) return null;
    process.graceS = BACKGROUND_GRACE_S;
    return process;
  }

  private launchProcess() {
    const process = new AppProcess(this.nativeFaults);
    this.state.process = process;
    this.services = process.runCode(() => loadReleaseEntry(this.createNativeModules(process)));
    return process;
  }

  private createNativeModules(process: AppProcess) {
    const { state, conditions } = this;
    return {
      ...createDeviceModules(state, process),
      '@react-native-async-storage/async-storage': createAsyncStorageModule(this.storage, process),
      'expo-secure-store': createSecureStoreModule(state, this.keychain, process),
      'expo-audio': this.audio.createAudioModule(process),
      'react-native-volume-manager': this.audio.createVolumeModule(process),
      'expo-task-manager': this.location.createTaskManagerModule(),
      'expo-location': {
        ...this.location.createLocationModule(process),
        ...createLocationPermissionCalls(conditions, process),
      },
      'expo-notifications': {
        ...this.expoNotifications.createModule(process),
        ...createNotificationPermissionCalls(conditions, process),
      },
      ...(IS_ANDROID && {
        'react-native-notify-kit': createNotifyKitModule(state, this.notifications, process),
      }),
    };
  }
}

/** A phone with the app freshly installed and open. */
export async function startPhone(conditions: Partial<Conditions> = {}) {
  const phone = new PhoneModel();
  Object.assign(phone.conditions, conditions);
  await phone.openApp();
  return phone;
}

/** Arms a watch with a 25 m limit, waits for its first fixes and locks the screen. */
export async function armAndLock(phone: PhoneModel) {
  phone.services.watch.arm(createSetup());
  await phone.advanceTime(3);
  await phone.lockScreen();
  await phone.advanceTime(BACKGROUND_GRACE_S + 2);
}

export async function startLockedWatch(conditions: Partial<Conditions> = {}) {
  const phone = await startPhone(conditions);
  await armAndLock(phone);
  return phone;
}
