import type { PhoneModel } from '../model/phoneModel';
import { IS_ANDROID, type Conditions } from '../model/phoneState';

function createConditionChange(conditions: Partial<Conditions>) {
  return (phone: PhoneModel) => Object.assign(phone.conditions, conditions);
}

function createClockSetback(offsetS: number) {
  return (phone: PhoneModel) => {
    // Android's watchdog follows the wall clock, and only a process that keeps running can move it.
    const canReschedule = phone.isProcessRunning() && phone.location.isServiceRunning;
    if (canReschedule || !IS_ANDROID) phone.changeClock(-offsetS);
  };
}

/** What the watch exists to report. */
export const HAZARDS = {
  dragFar: createConditionChange({ distanceM: 60 }),
  dragSlightly: createConditionChange({ distanceM: 28 }),
  loseSignal: createConditionChange({ hasGpsSignal: false }),
  loseAccuracy: createConditionChange({ accuracyM: 80 }),
  switchLocationOff: createConditionChange({ isLocationOn: false }),
};

export const FAULTS = {
  killProcess: (phone: PhoneModel) => phone.killProcess(),
  killProcessAndRestartService: (phone: PhoneModel) => phone.killProcess({ restartsService: true }),
  freezeProcess: (phone: PhoneModel) => phone.freezeProcess(),
  toggleWriteFailures: ({ storage }: PhoneModel) =>
    Object.assign(storage, { failsWrites: !storage.failsWrites }),
  setClockBack20S: createClockSetback(20),
  setClockBack1H: createClockSetback(3600),
  setClockForward20S: (phone: PhoneModel) => phone.changeClock(20),
  setClockForward1H: (phone: PhoneModel) => phone.changeClock(3600),
  pausePlayers: (phone: PhoneModel) => phone.audio.pausePlayers(),
  muteMedia: createConditionChange({ mediaVolume: 0 }),
  hangAudioCall: (phone: PhoneModel) => phone.nativeFaults.set('setAudioModeAsync', 'hang'),
};

export const RECOVERIES = {
  endHazards: createConditionChange({
    distanceM: 10,
    accuracyM: 5,
    hasGpsSignal: true,
    isLocationOn: true,
  }),
};
