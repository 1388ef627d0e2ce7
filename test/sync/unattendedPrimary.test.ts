import { getAlerts, getSound, pressButton } from './support/phoneAccess';
import { setUpFleet } from './support/setUpFleet';

const createFleet = setUpFleet();

describe('a drag alarm that only a crew phone has acknowledged', () => {
  let fleet, skipper, crew;

  beforeEach(async () => {
    fleet = createFleet();
    ({ skipper, crew } = await fleet.startCrewedWatch());
    await fleet.sendFixes(skipper, 30, 5);
    pressButton(crew, 'acknowledge');
  });

  test('sounds there again after 2 minutes outside', async () => {
    await fleet.sendFixes(skipper, 30, 119);
    expect(getSound(crew)).toBeNull();

    await fleet.sendFixes(skipper, 30, 3);

    expect(getSound(crew)).toBe('siren');
  });

  test('sounds there again 15 m further out', async () => {
    await fleet.sendFixes(skipper, 44, 5);
    expect(getSound(crew)).toBeNull();

    await fleet.sendFixes(skipper, 46, 5);

    expect(getSound(crew)).toBe('siren');
  });

  test('sounds there again when the boat returns and leaves again', async () => {
    await fleet.sendFixes(skipper, 10, 300);
    expect(getSound(crew)).toBeNull();

    await fleet.sendFixes(skipper, 28, 7);

    expect(getSound(crew)).toBe('siren');
  });

  test.each([
    [28, null],
    [36, 'siren'],
  ])('after the boat has returned, one fix at %d m sounds: %s', async (distanceM, sound) => {
    await fleet.sendFixes(skipper, 10, 10);

    await fleet.sendFixes(skipper, distanceM);
    await fleet.advanceTime(10);

    expect(getSound(crew)).toBe(sound);
  });

  test('does not repeat from an outdated status', async () => {
    fleet.killPhone(skipper);

    await fleet.advanceTime(130);

    expect(getAlerts(crew)).toMatchObject([{ kind: 'link_lost' }]);
  });
});

describe('a Stale alarm that only a crew phone has acknowledged', () => {
  let fleet, skipper, crew;

  beforeEach(async () => {
    fleet = createFleet();
    ({ skipper, crew } = await fleet.startCrewedWatch());
    await fleet.advanceTime(35);
    pressButton(crew, 'acknowledge');
  });

  test('covers the GPS lost that follows it', async () => {
    await fleet.advanceTime(40);

    expect([skipper, crew].map(getSound)).toEqual(['warble', null]);
  });

  test('sounds there again after 10 minutes without GPS', async () => {
    await fleet.advanceTime(599);
    expect(getSound(crew)).toBeNull();

    await fleet.advanceTime(3);

    expect(getSound(crew)).toBe('warble');
  });

  test('sounds there again when GPS returns and fails again', async () => {
    await fleet.sendFixes(skipper, 10, 10);

    await fleet.advanceTime(35);

    expect(getSound(crew)).toBe('sonar');
  });
});
