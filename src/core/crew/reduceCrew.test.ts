import { createAlarm, CrewDriver } from '../../../test/support/crewDriver';

function startCrewWatch(viewOverrides = {}) {
  const crew = new CrewDriver();
  crew.advanceTime(1);
  crew.receiveView(viewOverrides);
  return crew;
}

test.each([
  [59, 'armed', null, []],
  [60, 'stale', 'boat_quiet', []],
  [89, 'stale', 'boat_quiet', []],
  [90, 'stale', 'boat_quiet', ['link_lost']],
])('a status that is %d s old shows as %s', (ageS, status, linkLossCause, soundingKinds) => {
  const crew = startCrewWatch({ ageMs: ageS * 1000 });

  expect(crew.getSummary()).toMatchObject({ snapshot: { status }, linkLossCause });
  expect(crew.getSoundingKinds()).toEqual(soundingKinds);
});

test('with its alert switched off, a lost link shows but does not sound', () => {
  const crew = startCrewWatch();
  crew.context.settings.alertLinkLost = false;

  crew.advanceTime(120);

  expect(crew.getSummary().linkLossCause).toBe('phone_offline');
  expect(crew.getSoundingKinds()).toEqual([]);
});

test('this phone’s alert switches apply to every kind but drag', () => {
  const kinds = ['drag', 'stale', 'battery_low'] as const;
  const crew = startCrewWatch({ alarms: kinds.map((kind, index) => createAlarm({ kind }, index)) });

  Object.assign(crew.context.settings, { alertDrag: false, alertGps: false, alertBattery: false });

  expect(crew.getSoundingKinds()).toEqual(['drag']);
});

test('acknowledging one loss of the link does not cover the next', () => {
  const crew = startCrewWatch();
  crew.advanceTime(90);
  crew.dispatch({ type: 'acknowledge' });
  expect(crew.getSoundingKinds()).toEqual([]);

  crew.receiveView({ revision: 2 });
  crew.advanceTime(90);

  expect(crew.getSoundingKinds()).toEqual(['link_lost']);
});

test('an alarm keeps sounding after the link is lost', () => {
  const crew = startCrewWatch({ alarms: [createAlarm()] });

  crew.advanceTime(90);

  expect(crew.getSoundingKinds()).toEqual(['drag', 'link_lost']);
});

test('an acknowledgement covers only the alarms that it names', () => {
  const batteryAlarm = createAlarm({ kind: 'battery_low' }, 1);
  const crew = startCrewWatch({ alarms: [createAlarm(), batteryAlarm] });

  crew.dispatch({ type: 'acknowledge', alarmIds: [batteryAlarm.id] });

  expect(crew.getSoundingKinds()).toEqual(['drag']);
});

test('a poll that a push overtook does not interrupt a roll call', () => {
  const { id } = createAlarm();
  const crew = startCrewWatch({ rollCall: { id, startedByDeviceId: id, ageMs: 0 } });
  crew.advanceTime(1);

  crew.receiveView({ rollCall: null }, 1500);

  expect(crew.getSoundingKinds()).toEqual(['test']);
});

test('a fresh poll is accepted after the server’s revision has gone back', () => {
  const crew = startCrewWatch({ revision: 900 });
  crew.advanceTime(2);

  crew.receiveView({ revision: 5, alarms: [createAlarm()] }, 100);

  expect(crew.getSoundingKinds()).toEqual(['drag']);
});

test('after a long downtime, the stored status sounds only if no poll replaces it', () => {
  const crew = startCrewWatch({ alarms: [createAlarm()] });

  crew.restartProcess(3600);
  expect(crew.getSoundingKinds()).toEqual([]);
  crew.advanceTime(10);

  expect(crew.getSoundingKinds()).toEqual(['drag', 'link_lost']);
});

test('changing the wall clock while on watch does not age the status', () => {
  const crew = startCrewWatch();

  crew.context.reading.wallMs += 3_600_000;
  crew.advanceTime(1);

  expect(crew.getSummary().statusAgeMs).toBe(1000);
});

test('a status saved before the clock was set back does not resume as armed', () => {
  const crew = startCrewWatch();

  crew.restartProcess(-3600);

  expect(crew.getSummary().snapshot.status).toBe('stale');
});
