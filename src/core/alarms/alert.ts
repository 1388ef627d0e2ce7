import type { Settings } from '../settings/settings';
import { ALERT_KINDS, type Alarm, type AlertKind } from './alarm';
import type { SoundId } from './sounds';

export interface AlertText {
  title: string;
  body: string;
}

/** An alarm from any source, as this phone presents it until it is acknowledged. */
export interface Alert
  extends AlertText, Pick<Alarm, 'id' | 'phase' | 'ringCount' | 'firedAt' | 'isCauseActive'> {
  kind: AlertKind;
  /** Remaining snooze time. Null unless `phase` is `silenced`. */
  snoozeRemainingMs: number | null;
}

export function compareAlertPriority(first: Alert, second: Alert): number {
  return ALERT_KINDS.indexOf(first.kind) - ALERT_KINDS.indexOf(second.kind);
}

export function getAlertSound(kind: AlertKind, settings: Settings): SoundId {
  return kind === 'drag' || kind === 'test' ? settings.sound : settings.tones[kind];
}
