import { fireEvent, screen } from '@testing-library/react-native';

import { createSetup } from '../../../test/support/fixtures';
import { pressButton, renderFleetPhone } from '../../../test/support/renderFleetPhone';
import { setUpFleet } from '../../../test/sync/support/setUpFleet';

const createFleet = setUpFleet();

const EXPLANATION_TITLE = 'Why no alarm outside the limit?';

/** Opens from History a session with a 25 m limit whose track ends with 2 s at 60 m. */
async function openSessionWithJump({ steadyGps }) {
  const fleet = createFleet();
  const skipper = await fleet.addSkipper();
  skipper.services.settings.update({ steadyGps, units: 'metric' });
  skipper.services.watch.arm(createSetup());
  await fleet.sendFixes(skipper, 5, 19);
  await fleet.sendFixes(skipper, 60, 2);
  skipper.services.watch.stop();
  await fleet.waitForRequests();
  await renderFleetPhone(skipper, '/history');
  await pressButton(/Max 60 m/);
  const layout = { width: 358, height: 124 };
  fireEvent(screen.getByRole('adjustable'), 'layout', { nativeEvent: { layout } });
}

test('explains a jump for which Steady GPS raised no alarm', async () => {
  await openSessionWithJump({ steadyGps: true });
  expect(screen.getByText(/Outside, no alarm$/)).toBeOnTheScreen();
  expect(screen.getByText(EXPLANATION_TITLE)).toBeOnTheScreen();
});

test('gives no explanation for a jump that raised the alarm', async () => {
  await openSessionWithJump({ steadyGps: false });
  expect(screen.getByText(/Outside$/)).toBeOnTheScreen();
  expect(screen.queryByText(EXPLANATION_TITLE)).toBeNull();
});

test('returns to an empty History after deleting the only session', async () => {
  await openSessionWithJump({ steadyGps: false });

  await pressButton('Delete session');
  await pressButton('Delete');

  expect(screen.getByText('No nights at anchor yet')).toBeOnTheScreen();
});
