import type { AlertText } from '@core/alarms/alert';
import type { SoundId } from '@core/alarms/sounds';
import type { AlarmAction } from '@core/watch/watchEvent';

import type { Unsubscribe } from './subscription';

export interface SoundOptions {
  sound: SoundId;
  /** System volume from 0 to 1. */
  volume: number;
}

export interface Siren {
  /** Loads the sound and sets the system volume while the app is still in the foreground. */
  prepare(options: SoundOptions): Promise<void>;
  /** Loops the sound. Called on every tick of an alarm, so that an interrupted player resumes. */
  play(options: SoundOptions): Promise<void>;
  stop(): Promise<void>;
}

export interface Vibrator {
  /** Repeats the alarm pattern until `stop`. Called on every tick of an alarm. */
  start(): void;
  stop(): void;
  /** One short pulse of touch feedback. */
  pulse(): void;
}

export interface AlarmNotification extends AlertText, SoundOptions {
  vibrate: boolean;
}

export interface AlarmNotifier {
  /** Shows the lock-screen alarm with Silence and Acknowledge. Called on every tick of an alarm. */
  show(notification: AlarmNotification, alarmIds: string[]): Promise<void>;
  dismiss(): Promise<void>;
  /** Each action carries the `alarmIds` of the notification that was tapped. */
  subscribe(listener: (action: AlarmAction) => void): Unsubscribe;
}

/** The dead-man alarm: scheduled with the system, so it rings after the process has died. */
export interface Watchdog {
  /** Replaces the pending notification without cancelling it first. */
  schedule(notification: AlarmNotification, delayMs: number): Promise<void>;
  cancel(): Promise<void>;
}

/** Ordinary notifications. Reusing an `id` replaces the earlier one. */
export interface Reminders {
  /** A `delayMs` of 0 posts at once. */
  schedule(id: string, text: AlertText, delayMs: number): Promise<void>;
  cancel(id: string): Promise<void>;
}
