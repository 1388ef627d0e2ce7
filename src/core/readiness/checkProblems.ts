import type { DeviceCheck, DeviceCheckResults } from './deviceChecks';

export interface ReadinessProblem {
  /** Short enough for a notice on the chart. */
  summary: string;
  explanation: string;
  /** Null when only the user can resolve the problem. `target` is what the button resolves. */
  action: { label: string; target: DeviceCheck | 'alertSettings' | 'steadyGps' } | null;
}

interface ProblemText extends Omit<ReadinessProblem, 'action'> {
  actionLabel: string;
}

const PROBLEM_TEXTS: Record<DeviceCheck, ProblemText> = {
  location: {
    summary: 'Location is not allowed',
    explanation: 'Riding Light cannot watch the boat without knowing where it is.',
    actionLabel: 'Allow location',
  },
  preciseLocation: {
    summary: 'Location is only approximate',
    explanation: 'An approximate position can be a mile out. Switch on precise location.',
    actionLabel: 'Allow precise location',
  },
  backgroundLocation: {
    summary: 'Location stops when the phone locks',
    explanation: 'Set location for Riding Light to “Always” or “Allow all the time”.',
    actionLabel: 'Allow location always',
  },
  locationServices: {
    summary: 'Location is switched off',
    explanation: 'The phone’s GPS is off for every app.',
    actionLabel: 'Switch on location',
  },
  notifications: {
    summary: 'Notifications are off',
    explanation: 'No alarm can show on the lock screen, or ring if the app is closed.',
    actionLabel: 'Allow notifications',
  },
  alarmChannel: {
    summary: 'Alarm notifications are muted',
    explanation: 'They were switched off or made silent in the phone’s settings.',
    actionLabel: 'Unmute alarm notifications',
  },
  exactAlarms: {
    summary: 'The backup alarm may be late',
    explanation: 'Allow “Alarms & reminders”, so that it rings on time if the app is closed.',
    actionLabel: 'Allow alarms and reminders',
  },
  fullScreenAlarm: {
    summary: 'Alarms may not light the screen',
    explanation: 'Allow full-screen notifications, so that you can find the phone in the dark.',
    actionLabel: 'Allow full-screen alarms',
  },
  batteryExemption: {
    summary: 'The phone may close the app',
    explanation: 'Battery optimisation can stop the watch while you sleep.',
    actionLabel: 'Let it run all night',
  },
  powerSaving: {
    summary: 'Power saving is on',
    explanation: 'It can switch GPS off when the screen goes dark.',
    actionLabel: 'Switch off power saving',
  },
  ringer: {
    summary: 'The ringer is off',
    explanation: 'On silent or vibrate, some phones mute the backup alarm.',
    actionLabel: 'Switch on the ringer',
  },
  doNotDisturb: {
    summary: 'Do Not Disturb is on',
    explanation: 'It can be set to mute the alarm.',
    actionLabel: 'Switch off Do Not Disturb',
  },
  volume: {
    summary: 'The volume is low',
    explanation: 'The alarm tries to turn it up, but some phones refuse while locked.',
    actionLabel: 'Turn up the volume',
  },
};

export function describeFailedCheck(check: DeviceCheck): ReadinessProblem {
  const { actionLabel, ...text } = PROBLEM_TEXTS[check];
  return { ...text, action: { label: actionLabel, target: check } };
}

/** The reason why the phone delivers no position at all while the app is open, if there is one. */
export function findLocationAccessProblem(results: DeviceCheckResults): ReadinessProblem | null {
  return findCheckProblem(['location', 'locationServices'], results);
}

/** Describes the first of `checks` that fails. */
export function findCheckProblem(
  checks: readonly DeviceCheck[],
  results: DeviceCheckResults,
): ReadinessProblem | null {
  const failedCheck = checks.find((check) => results[check] === false);
  return failedCheck ? describeFailedCheck(failedCheck) : null;
}
