import {
  closeAlarm,
  findOpenAlarm,
  isResumeDue,
  openAlarm,
  resumeAlarm,
  setCauseActive,
} from './alarmTransitions';
import type { BatteryReading } from './watchEvent';
import type { WatchState } from './watchState';

type BatteryAlarmKind = 'battery_low' | 'battery_critical';

export function applyBatteryReading(state: WatchState, reading: BatteryReading): WatchState {
  const previous = state.battery;
  const { isCharging } = reading;
  const pct = reading.pct !== null && reading.pct >= 0 ? Math.round(reading.pct) : previous.pct;
  const changePct = pct === null || previous.pct === null ? 0 : pct - previous.pct;
  const isFalling = changePct === 0 ? previous.isFallingOnCharge : changePct < 0;
  const wasUnplugged = previous.isCharging && !isCharging;
  return {
    ...state,
    battery: {
      pct,
      isCharging,
      isFallingOnCharge: previous.isCharging && isCharging && isFalling,
      firedKinds: wasUnplugged ? [] : previous.firedKinds,
    },
  };
}

function isBelowThreshold({ battery, settings }: WatchState, kind: BatteryAlarmKind): boolean {
  const thresholdPct =
    kind === 'battery_low' ? settings.batteryWarnPct : settings.batteryCriticalPct;
  const isDischarging = !battery.isCharging || battery.isFallingOnCharge;
  return isDischarging && battery.pct !== null && battery.pct <= thresholdPct;
}

function openBatteryAlarm(state: WatchState, kind: BatteryAlarmKind): WatchState {
  // A critical alarm also counts as the low warning, which would add nothing after it.
  const firedKinds: BatteryAlarmKind[] = kind === 'battery_low' ? [kind] : [kind, 'battery_low'];
  return { ...openAlarm(state, kind), battery: { ...state.battery, firedKinds } };
}

export function evaluateBatteryAlarm(state: WatchState, kind: BatteryAlarmKind): WatchState {
  if (!state.settings.alertBattery) return closeAlarm(state, kind);

  const isCauseActive = isBelowThreshold(state, kind);
  const hasFired = state.battery.firedKinds.includes(kind);
  if (isCauseActive && !hasFired) return openBatteryAlarm(state, kind);

  const alarm = findOpenAlarm(state, kind);
  if (!alarm) return state;
  const next = setCauseActive(state, kind, isCauseActive);
  if (!isResumeDue(next, alarm)) return next;
  return isCauseActive ? resumeAlarm(next, alarm) : closeAlarm(next, kind);
}
