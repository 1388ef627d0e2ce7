import { act, screen } from '@testing-library/react-native';

import { pressButton, renderFleetPhone } from '../../../test/support/renderFleetPhone';
import { getBoatState, setOnline } from '../../../test/sync/support/phoneAccess';
import { setUpFleet } from '../../../test/sync/support/setUpFleet';

const createFleet = setUpFleet();

let fleet;
let skipper;
let crew;

beforeEach(async () => {
  fleet = createFleet();
  ({ skipper, crew } = await fleet.startCrewedWatch());
  await fleet.sendFixes(skipper, 10, 5);
});

function listHeadings() {
  return screen.getAllByRole('heading').map(({ props }) => props.children);
}

describe('on the primary', () => {
  test('lists a crew phone that can be woken', async () => {
    await renderFleetPhone(skipper, '/crew');
    expect(screen.getByText(/^Can be woken/)).toBeOnTheScreen();
  });

  test('does not say that a phone can be woken while the list cannot be refreshed', async () => {
    await renderFleetPhone(skipper, '/crew');

    await act(async () => {
      setOnline(skipper, false);
      await fleet.sendFixes(skipper, 10, 6);
    });

    expect(screen.getByText('Can’t tell if it can be woken')).toBeOnTheScreen();
    expect(screen.queryByText(/Can be woken|Seen just now/)).toBeNull();
  });

  test('puts the phones before the join code during a watch', async () => {
    await renderFleetPhone(skipper, '/crew');
    expect(listHeadings()).toEqual(['Crew', 'Boat', 'Phones', 'Roll call', 'Join code']);
  });

  test('puts the join code first without a watch', async () => {
    skipper.services.watch.stop();
    await renderFleetPhone(skipper, '/crew');
    expect(listHeadings()).toEqual(['Crew', 'Boat', 'Join code', 'Phones', 'Roll call']);
  });

  test('sends an invitation that can be followed without the link', async () => {
    await renderFleetPhone(skipper, '/crew');
    await pressButton('Invite crew');
    const { joinCode } = getBoatState(skipper).boat;
    expect(skipper.getOutputs().sharedText).toContain(`tap Join a boat and enter ${joinCode}`);
  });
});

describe('on a crew phone', () => {
  test('offers neither the join code nor a roll call', async () => {
    await renderFleetPhone(crew, '/crew');
    expect(listHeadings()).toEqual(['Crew', 'Boat', 'This phone', 'Phones']);
  });

  test('the chart shows the watch without its controls', async () => {
    await renderFleetPhone(crew, '/');
    expect(screen.getByText('Watching Tern')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Stop watch|Adjust|Drop anchor/ })).toBeNull();
  });

  test('the banner does not say "Watching" while off watch', async () => {
    await renderFleetPhone(crew, '/');
    await act(async () => crew.services.crew.goOffWatch());
    expect(screen.getByText('Won’t ring for Tern')).toBeOnTheScreen();
  });
});
