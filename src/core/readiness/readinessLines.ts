import type { Settings } from '../settings/settings';
import { formatDistance } from '../units/length';
import type { BatteryReading } from '../watch/watchEvent';
import { describeFailedCheck, findCheckProblem, type ReadinessProblem } from './checkProblems';
import { findBlockingCheck, type DeviceCheck, type DeviceCheckResults } from './deviceChecks';
import { STEADY_GPS_TRADE_OFF } from './steadyGpsOffer';

export type ReadinessLineId =
  | 'location'
  | 'gps'
  | 'steadyGps'
  | 'alerts'
  | 'notifications'
  | 'volume'
  | 'doNotDisturb'
  | 'powerSaving'
  | 'charger';

export interface ReadinessLine {
  id: ReadinessLineId;
  /** What the line reads while `problem` is null. */
  passingText: string;
  problem: ReadinessProblem | null;
}

interface ReadinessInputs {
  results: DeviceCheckResults;
  /** Accuracy of the current fix, or null without one. */
  accuracyM: number | null;
  isGpsJumpy: boolean;
  battery: BatteryReading;
  settings: Settings;
}

/** The chart has its own displays for GPS quality and disabled alerts. */
const LINES_WITH_OWN_DISPLAY: ReadinessLineId[] = ['gps', 'steadyGps', 'alerts'];

const DEVICE_LINES: { id: ReadinessLineId; passingText: string; checks: DeviceCheck[] }[] = [
  {
    id: 'notifications',
    passingText: 'Alarms show on the lock screen',
    checks: ['notifications', 'alarmChannel', 'exactAlarms', 'fullScreenAlarm'],
  },
  { id: 'volume', passingText: 'The volume is up', checks: ['volume', 'ringer'] },
  { id: 'doNotDisturb', passingText: 'Do Not Disturb is off', checks: ['doNotDisturb'] },
  {
    id: 'powerSaving',
    passingText: 'Power saving is off',
    checks: ['batteryExemption', 'powerSaving'],
  },
];

function createLocationLine({ results }: ReadinessInputs): ReadinessLine {
  const blockingCheck = findBlockingCheck(results);
  return {
    id: 'location',
    passingText: 'Precise location, always',
    problem: blockingCheck ? describeFailedCheck(blockingCheck) : null,
  };
}

function createGpsLine(inputs: ReadinessInputs): ReadinessLine {
  const { results, accuracyM, isGpsJumpy, settings } = inputs;
  const advice = 'Put the phone under a hatch or by a window, where it can see the sky.';
  const servicesProblem = findCheckProblem(['locationServices'], results);
  if (servicesProblem || accuracyM === null) {
    const noFixProblem = { summary: 'No GPS position here', explanation: advice, action: null };
    return { id: 'gps', passingText: 'GPS is good here', problem: servicesProblem ?? noFixProblem };
  }

  const accuracy = formatDistance(accuracyM, settings.units);
  const threshold = formatDistance(settings.accuracyThresholdM, settings.units);
  const poorFixProblem = {
    summary: `GPS is poor here: ±${accuracy}`,
    explanation: `The watch needs ±${threshold} or better. ${advice}`,
    action: null,
  };
  return {
    id: 'gps',
    passingText: isGpsJumpy ? `GPS reports ±${accuracy}` : `GPS is good here: ±${accuracy}`,
    problem: accuracyM > settings.accuracyThresholdM ? poorFixProblem : null,
  };
}

function createSteadyGpsLines({ isGpsJumpy, settings }: ReadinessInputs): ReadinessLine[] {
  const line = { id: 'steadyGps', passingText: 'Steady GPS is on' } as const;
  if (settings.steadyGps) return [{ ...line, problem: null }];
  const problem: ReadinessProblem = {
    summary: 'GPS is jumpy here',
    explanation: STEADY_GPS_TRADE_OFF,
    action: { label: 'Switch on Steady GPS', target: 'steadyGps' },
  };
  return isGpsJumpy ? [{ ...line, problem }] : [];
}

function createAlertsLine({ settings }: ReadinessInputs): ReadinessLine {
  const { alertDrag, alertGps } = settings;
  const problem: ReadinessProblem = {
    summary: alertDrag ? 'The GPS alarm is switched off' : 'The drag alarm is switched off',
    explanation: alertDrag
      ? 'Nothing will wake you if the watch loses its position.'
      : 'Nothing will wake you if the boat leaves the circle.',
    action: { label: 'Switch it on', target: 'alertSettings' },
  };
  return {
    id: 'alerts',
    passingText: 'Drag and GPS alarms are on',
    problem: alertDrag && alertGps ? null : problem,
  };
}

/** Omits a line whose checks the platform cannot read, instead of showing it as passing. */
function createDeviceLines({ results }: ReadinessInputs): ReadinessLine[] {
  return DEVICE_LINES.filter(({ checks }) =>
    checks.some((check) => results[check] !== undefined),
  ).map(({ checks, ...line }) => ({ ...line, problem: findCheckProblem(checks, results) }));
}

function createChargerLine({ battery }: ReadinessInputs): ReadinessLine {
  const levelSuffix = battery.pct === null ? '' : `: ${Math.round(battery.pct)}%`;
  const problem = {
    summary: `Not on charge${levelSuffix}`,
    explanation: 'A night of GPS can flatten the battery. Plug the phone in.',
    action: null,
  };
  return {
    id: 'charger',
    passingText: `On charge${levelSuffix}`,
    problem: battery.isCharging ? null : problem,
  };
}

export function createReadinessLines(inputs: ReadinessInputs): ReadinessLine[] {
  return [
    createLocationLine(inputs),
    createGpsLine(inputs),
    ...createSteadyGpsLines(inputs),
    createAlertsLine(inputs),
    ...createDeviceLines(inputs),
    createChargerLine(inputs),
  ];
}

export function getFailingLines(lines: ReadinessLine[]): ReadinessLine[] {
  return lines.filter((line) => line.problem !== null);
}

export function getPassingLines(lines: ReadinessLine[]): ReadinessLine[] {
  return lines.filter((line) => line.problem === null);
}

export function isArmingBlocked(lines: ReadinessLine[]): boolean {
  return getFailingLines(lines).some((line) => line.id === 'location');
}

function isShownOnChart({ id, problem }: ReadinessLine, isWatching: boolean): boolean {
  const isLocationUnavailable = id === 'location' || problem?.action?.target === 'locationServices';
  return isLocationUnavailable || (isWatching && !LINES_WITH_OWN_DISPLAY.includes(id));
}

/** While idle, these are only the problems that concern access to location. */
export function getChartProblems(lines: ReadinessLine[], isWatching: boolean): ReadinessProblem[] {
  return lines
    .filter((line) => isShownOnChart(line, isWatching))
    .flatMap((line) => line.problem ?? []);
}
