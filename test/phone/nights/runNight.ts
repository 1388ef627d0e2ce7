import { Random } from '../../../dev/simulation/random';
import { armAndLock, startPhone, type PhoneModel } from '../model/phoneModel';
import { FAULTS, HAZARDS, RECOVERIES } from './nightEvents';
import { SilenceMonitor } from './silenceMonitor';

/** A night is compressed to its eventful minutes. */
const NIGHT_DURATION_S = 300;
const MEAN_RESPONSE_TIME_S = 10;
const EVENT_GROUPS = [
  { events: HAZARDS, meanIntervalS: 80 },
  { events: FAULTS, meanIntervalS: 35 },
  { events: RECOVERIES, meanIntervalS: 200 },
];

function pickRandomItem<Item>(random: Random, items: Item[]): Item {
  return items[Math.floor(random.nextInRange(0, items.length))];
}

/** The user presses a button if there is one, or else opens the app, and then locks the phone. */
async function respondToSound(phone: PhoneModel, monitor: SilenceMonitor, random: Random) {
  const alarm = phone.notifications.delivered.get('alarm');
  const response = pickRandomItem(
    random,
    alarm ? ['Silence 60 s', 'Acknowledge', 'open'] : ['open'],
  );
  if (response === 'Silence 60 s') monitor.recordSnooze();
  if (response === 'Acknowledge') monitor.recordAcknowledgement(alarm.title);
  await (response === 'open' ? phone.openApp() : phone.pressNotificationButton(response));

  const hasSeenIdleApp = phone.state.isForeground && !phone.services.watch.store.getState().state;
  await phone.lockScreen();
  return { response, hasSeenIdleApp };
}

/** Runs a locked watch through the random events of `seed`. */
export async function runNight(seed: number) {
  const random = new Random(seed);
  const phone = await startPhone({ mediaVolume: 0, alarmVolume: 0 });
  phone.storage.failsWrites = random.nextUniform() < 0.15;
  await armAndLock(phone);
  const monitor = new SilenceMonitor(phone);
  const eventLog = [`failsWrites: ${phone.storage.failsWrites}`];

  for (let second = 0; second < NIGHT_DURATION_S; second++) {
    const group = EVENT_GROUPS.find(
      ({ meanIntervalS }) => random.nextUniform() < 1 / meanIntervalS,
    );
    if (group) {
      const [eventName, applyEvent] = pickRandomItem(random, Object.entries(group.events));
      eventLog.push(`${second} s: ${eventName}`);
      applyEvent(phone);
    }
    await phone.advanceTime(1);
    monitor.observeSecond();

    if (!phone.isAudible() || random.nextUniform() >= 1 / MEAN_RESPONSE_TIME_S) continue;
    const { response, hasSeenIdleApp } = await respondToSound(phone, monitor, random);
    eventLog.push(`${second} s: ${response}`);
    // The watchdog has woken the user for a watch that was never saved, and they can see that.
    if (hasSeenIdleApp) break;
  }
  return { seed, longestSilenceS: monitor.longestSilenceS, eventLog };
}
