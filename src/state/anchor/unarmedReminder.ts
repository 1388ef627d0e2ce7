import { createStore } from 'zustand/vanilla';

import { runGuarded } from '@core/runtime/runGuarded';

import type { CoreServices } from '../coreServices';

const REMINDER_ID = 'anchor-unarmed';
const REMINDER_TEXT = {
  title: 'The anchor watch is not armed',
  body: 'You dropped the anchor, but nothing is watching it. Open Riding Light and tap Arm.',
};

/** Reminds the user of a drop that was left unarmed, by notification and on screen. */
export class UnarmedReminder {
  readonly store = createStore(() => ({ isDue: false }));
  /** Monotonic milliseconds. */
  private dueAt = Infinity;

  constructor(private readonly services: CoreServices) {
    services.inputs.subscribe(() => this.checkDeadline());
  }

  /** A `delayMs` of 0 means that the notification was already posted, before a restart. */
  schedule(delayMs: number): void {
    const { clock, reminders } = this.services.ports;
    this.dueAt = clock.read().monotonicMs + delayMs;
    this.checkDeadline();
    if (delayMs === 0) return;
    void runGuarded('reminders.schedule', () =>
      reminders.schedule(REMINDER_ID, REMINDER_TEXT, delayMs),
    );
  }

  cancel(): void {
    this.dueAt = Infinity;
    this.checkDeadline();
    void runGuarded('reminders.cancel', () => this.services.ports.reminders.cancel(REMINDER_ID));
  }

  private checkDeadline(): void {
    const isDue = this.services.ports.clock.read().monotonicMs >= this.dueAt;
    if (isDue !== this.store.getState().isDue) this.store.setState({ isDue });
  }
}
