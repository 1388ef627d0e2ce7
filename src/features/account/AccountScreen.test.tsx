import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderFleetPhone } from '../../../test/support/renderFleetPhone';
import { setUpFleet } from '../../../test/sync/support/setUpFleet';

const createFleet = setUpFleet();

test('signs in with the mailed code', async () => {
  const fleet = createFleet();
  await renderFleetPhone(await fleet.addPhone(), '/account');

  fireEvent.changeText(screen.getByLabelText('E-mail address'), fleet.email);
  await pressButton('Send code');
  fireEvent.changeText(screen.getByLabelText('Sign-in code'), fleet.server.readCode(fleet.email));
  await pressButton('Sign in');

  expect(screen.getByText('Signed in')).toBeOnTheScreen();
});

test('signs a skipper out after a confirmation', async () => {
  await renderFleetPhone(await createFleet().addSkipper(), '/account');

  await pressButton('Sign out');
  await pressButton('Sign out now');

  expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();
});

test('leads from a free plan to the offer', async () => {
  await renderFleetPhone(await createFleet().addOwnerPhone(), '/account');
  await pressButton(/Free plan/);
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
});

test('leads from Premium to a paywall that sells nothing', async () => {
  await renderFleetPhone(await createFleet().addSkipper(), '/account');

  await pressButton(/Paid until/);

  expect(screen.getByText('You have Premium')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});
