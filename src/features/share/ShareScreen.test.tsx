import { screen } from '@testing-library/react-native';

import { createSetup } from '../../../test/support/fixtures';
import { pressButton, renderFleetPhone } from '../../../test/support/renderFleetPhone';
import { getWatchState } from '../../../test/sync/support/phoneAccess';
import { setUpFleet } from '../../../test/sync/support/setUpFleet';

const createFleet = setUpFleet();

let fleet;
let skipper;
let crew;

beforeEach(async () => {
  fleet = createFleet();
  ({ skipper, crew } = await fleet.startCrewedWatch());
});

test('lists the link that the primary makes', async () => {
  await renderFleetPhone(skipper, '/share');
  await pressButton('Share a link');
  expect(screen.getByText('Link to this watch')).toBeOnTheScreen();
});

test('tells a crew phone where links are made', async () => {
  await renderFleetPhone(crew, '/share');
  expect(screen.getByText(/Links are made on the phone that keeps/)).toBeOnTheScreen();
});

describe('on an armed phone of the owner that is not the primary', () => {
  beforeEach(async () => {
    const otherPhone = await fleet.addOwnerPhone();
    otherPhone.services.watch.arm(createSetup());
    await fleet.sendFixes(otherPhone, 10, 3);
    await renderFleetPhone(otherPhone, '/share');
  });

  test('says why no link can be made', () => {
    expect(screen.getByText(/Links follow the primary phone/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share a link' })).toBeDisabled();
  });

  test('leads to the button that makes it the primary', async () => {
    await pressButton('Go to Crew');
    expect(screen.getByRole('button', { name: 'Make this device primary' })).toBeOnTheScreen();
  });
});

test('says why no link can be made once the server rejects the watch', async () => {
  const { sessionId } = getWatchState(skipper);
  await skipper.services.api.callAsOwner((backend, call) => backend.deleteSession(call, sessionId));
  await fleet.sendFixes(skipper, 12, 3);

  await renderFleetPhone(skipper, '/share');

  expect(screen.getByText(/Links can no longer follow this watch/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share a link' })).toBeDisabled();
});
