import type { Ports } from '@ports/ports';
import type { Clock } from '@ports/time';

import type { FakePhone } from './fakePhone';

/** Output ports that record each call in `phone.outputs`. */
export function createFakeOutputPorts({ outputs, notificationActions }: FakePhone, clock: Clock) {
  function getOtherReminders(id: string) {
    return outputs.getState().reminders.filter((reminder) => reminder.id !== id);
  }

  return {
    siren: {
      prepare: async () => {},
      play: async (options) => outputs.setState({ siren: options }),
      stop: async () => outputs.setState({ siren: null }),
    },
    vibrator: {
      start: () => outputs.setState({ isVibrating: true }),
      stop: () => outputs.setState({ isVibrating: false }),
      pulse: () => {},
    },
    alarmNotifier: {
      show: async (notification, alarmIds) =>
        outputs.setState({ notification: { ...notification, alarmIds } }),
      dismiss: async () => outputs.setState({ notification: null }),
      subscribe: notificationActions.subscribe,
    },
    watchdog: {
      schedule: async ({ title, body }, delayMs) =>
        outputs.setState({ watchdog: { title, body, dueAt: clock.read().wallMs + delayMs } }),
      cancel: async () => outputs.setState({ watchdog: null }),
    },
    reminders: {
      schedule: async (id, text, delayMs) => {
        const reminder = { id, ...text, dueAt: clock.read().wallMs + delayMs };
        outputs.setState({ reminders: [...getOtherReminders(id), reminder] });
      },
      cancel: async (id) => outputs.setState({ reminders: getOtherReminders(id) }),
    },
  } satisfies Partial<Ports>;
}
