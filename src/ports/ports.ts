import type { AlarmNotifier, Reminders, Siren, Vibrator, Watchdog } from './alarmOutput';
import type { Backend } from './backend';
import type { BaseMap } from './baseMap';
import type { Billing } from './billing';
import type { Device, DeviceChecks } from './device';
import type { Compass, LocationSource } from './location';
import type { PushGateway } from './pushGateway';
import type { Sharing } from './sharing';
import type { KeyValueStore, SecretStore } from './storage';
import type { AppLifecycle, Clock, Ticker } from './time';

/** Everything that an entry point injects into the app. */
export interface Ports {
  clock: Clock;
  ticker: Ticker;
  lifecycle: AppLifecycle;
  location: LocationSource;
  compass: Compass;
  siren: Siren;
  vibrator: Vibrator;
  alarmNotifier: AlarmNotifier;
  watchdog: Watchdog;
  reminders: Reminders;
  device: Device;
  deviceChecks: DeviceChecks;
  storage: KeyValueStore;
  secrets: SecretStore;
  sharing: Sharing;
  backend: Backend;
  pushGateway: PushGateway;
  billing: Billing;
  /** Null when the build has no map token. The chart then shows its grid. */
  baseMap: BaseMap | null;
}
