import type { AnchorSetup } from '../anchor/anchorSetup';
import type { WatchSettings } from '../settings/settings';
import type { RawFix } from './fix';

export interface BatteryReading {
  /** 0 to 100, or null when unknown. */
  pct: number | null;
  isCharging: boolean;
}

export interface AlarmAction {
  type: 'silence' | 'acknowledge';
  /** Restricts the action to the alarms that the user was shown. */
  alarmIds?: string[];
}

export type WatchEvent =
  | { type: 'tick' }
  | { type: 'fix'; fix: RawFix }
  | { type: 'battery'; reading: BatteryReading }
  | { type: 'provider'; isOn: boolean }
  | { type: 'adjust'; setup: AnchorSetup }
  | { type: 'settings'; settings: WatchSettings }
  /** The first event after the state was loaded from storage. */
  | { type: 'restart' }
  | { type: 'stop' }
  | AlarmAction;
