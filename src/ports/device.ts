import type { DeviceCheck, DeviceCheckResults } from '@core/readiness/deviceChecks';
import type { UnitSystem } from '@core/units/length';
import type { BatteryReading } from '@core/watch/watchEvent';

export interface Device {
  /** The default name of this phone in a crew list. */
  name: string;
  localeUnits: UnitSystem;
  createUuid(): string;
  readBattery(): Promise<BatteryReading>;
  setKeepAwake(isEnabled: boolean): Promise<void>;
}

export interface DeviceChecks {
  readResults(): Promise<DeviceCheckResults>;
  /** Asks for the permission, changes the setting or opens the system page for `check`. */
  resolveCheck(check: DeviceCheck): Promise<void>;
}
