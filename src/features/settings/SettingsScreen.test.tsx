import { screen } from '@testing-library/react-native';

import { pressButton, renderFleetPhone } from '../../../test/support/renderFleetPhone';
import { setUpFleet } from '../../../test/sync/support/setUpFleet';

const createFleet = setUpFleet();

test('shows a skipper their plan', async () => {
  await renderFleetPhone(await createFleet().addSkipper(), '/settings');
  expect(screen.getByText('Signed in · Premium')).toBeOnTheScreen();
});

test('tells a crew phone which settings do not apply to its boat', async () => {
  const { crew } = await createFleet().startCrewedWatch();

  await renderFleetPhone(crew, '/settings');

  expect(screen.getByText(/It doesn’t silence Tern/)).toBeOnTheScreen();
  expect(screen.getByText(/Tern uses the skipper’s/)).toBeOnTheScreen();
});

test('opens About', async () => {
  await renderFleetPhone(await createFleet().addPhone(), '/settings');
  await pressButton(/About/);
  expect(screen.getByRole('heading', { name: 'Privacy' })).toBeOnTheScreen();
});
