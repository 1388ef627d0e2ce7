import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderFleetPhone } from '../../../test/support/renderFleetPhone';
import { setUpFleet } from '../../../test/sync/support/setUpFleet';

const createFleet = setUpFleet();
const linking = jest.requireMock('expo-linking');

let skipper;
let guest;
let joinCode: string;
let joinUrl: string;

beforeEach(async () => {
  const fleet = createFleet();
  skipper = await fleet.addSkipper();
  guest = await fleet.addPhone();
  joinCode = skipper.services.boat.store.getState().boat.joinCode;
  joinUrl = `ridinglight://join?code=${joinCode}`;
});

function completeWelcome() {
  return act(async () => guest.services.settings.update({ hasCompletedWelcome: true }));
}

async function launchByLink(hasCompletedWelcome: boolean) {
  jest.spyOn(linking, 'getLinkingURL').mockReturnValueOnce(joinUrl);
  await renderFleetPhone(guest, null, { hasCompletedWelcome });
}

async function receiveLinkWhileOpen(hasCompletedWelcome: boolean) {
  const addEventListener = jest.spyOn(linking, 'addEventListener');
  await renderFleetPhone(guest, '/', { hasCompletedWelcome });
  const [, handleUrl] = addEventListener.mock.lastCall;
  await act(() => handleUrl({ url: joinUrl }));
}

describe.each([
  ['launches the app', launchByLink],
  ['arrives while the app is open', receiveLinkWhileOpen],
])('a join link that %s', (_name, openLink) => {
  test('fills in the code', async () => {
    await openLink(true);
    expect(screen.getByLabelText('Join code')).toHaveDisplayValue(joinCode);
  });

  test('fills in the code after Welcome', async () => {
    await openLink(false);
    await completeWelcome();
    expect(screen.getByLabelText('Join code')).toHaveDisplayValue(joinCode);
  });
});

test('joining by a link ends on the chart of the boat', async () => {
  await launchByLink(true);
  await pressButton('Join');
  expect(screen.getByText('Waiting for Tern')).toBeOnTheScreen();
});

test('an unknown code gets an error and stays in the field', async () => {
  await renderFleetPhone(guest, '/join');
  fireEvent.changeText(screen.getByLabelText('Join code'), 'WWWWWW');

  await pressButton('Join');

  expect(screen.getByText(/That code is wrong or has expired/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Join code')).toHaveDisplayValue('WWWWWW');
});

test('tells a skipper that the joined boat replaces their own under Crew', async () => {
  await renderFleetPhone(skipper, '/join');
  expect(screen.getByText(/instead of Tern/)).toBeOnTheScreen();
});
