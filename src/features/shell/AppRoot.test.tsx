import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { findStringsOutsideText } from '../../../test/support/stringsOutsideText';
import { Fleet } from '../../../test/sync/support/fleet';
import { AppRoot } from './AppRoot';

// Loads every route up front, so that transforming them does not count towards a test's timeout.
jest.mock('./routeContext', () => {
  const routeContext = jest.requireActual('expo-router/testing-library').getMockContext('./app');
  routeContext.keys().forEach((key) => routeContext(key));
  return { routeContext };
});
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `ridinglight://${path}`,
}));

const LAYOUT_EVENT = {
  nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 760 } },
  persist() {},
};

let phone;

/** Runs pending timers, and reports a size to each view that renders only once it has one. */
async function flushRendering() {
  await act(() => jest.advanceTimersByTimeAsync(1000));
  const views = screen.root.findAll(({ type, props }) => type === 'View' && props.onLayout);
  await act(async () => views.forEach((view) => view.props.onLayout(LAYOUT_EVENT)));
  expect(findStringsOutsideText(screen.root)).toEqual([]);
}

async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushRendering();
}

async function sendFix(distanceM) {
  await act(() => phone.sendFix(distanceM));
  await flushRendering();
}

function expectHeading(name) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  jest.spyOn(console, 'error');
  phone = await new Fleet().addSkipper();
  render(<AppRoot services={phone.services} />);
  await sendFix(0);
  await pressControl('Continue');
  await pressControl('Get started');
  await pressControl('Drop anchor');
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
  console.error.mockRestore();
  jest.useRealTimers();
});

test('a drop puts the pin on the chart', () => {
  expect(screen.getByRole('button', { name: 'Anchor pin' })).toBeOnTheScreen();
});

test('Set anchor opens its further options', async () => {
  await pressControl('More options');
  await pressControl('Manual radius', 'switch');

  fireEvent.changeText(screen.getByLabelText('Radius (m)'), '20');

  expect(screen.getByText('20 m radius')).toBeOnTheScreen();
});

test.each(['Bearing', 'Track', 'Coordinates'])('Set anchor opens placement by %s', async (name) => {
  await sendFix(15);
  await pressControl(/Already anchored/);

  await pressControl(name, 'radio');

  expect(screen.getByRole('radio', { name })).toBeChecked();
});

test.each(['Safe sector', 'Keep-out area'])('Set anchor opens the %s editor', async (title) => {
  await pressControl(/^Zones/);

  await pressControl(new RegExp(`^Add a ${title}`, 'i'));

  expectHeading(title);
});

describe('once armed', () => {
  beforeEach(async () => {
    await pressControl('Arm');
    await sendFix(10);
  });

  test('a drag opens the Alarm screen', async () => {
    await sendFix(80);

    expectHeading('Anchor dragging');
  });

  test('Acknowledge returns to the chart', async () => {
    await sendFix(80);

    await pressControl('Acknowledge');

    expect(screen.getByLabelText('Distance from anchor: 80 m')).toBeOnTheScreen();
  });

  test('each tab opens', async () => {
    for (const name of ['History', 'Crew', 'Settings']) {
      await pressControl(name, 'tab');
      expectHeading(name);
    }
  });

  test('each route opens', async () => {
    const { sessionId } = phone.services.watch.store.getState().state;
    const expectedTexts = {
      '/about': 'About',
      '/account': 'Account',
      '/bunk': 'Armed',
      '/join': 'Join a boat',
      '/paywall': 'Premium',
      '/readiness': 'Ready for the night?',
      [`/session/${sessionId}`]: /GPX/,
      [`/session/${sessionId}/notes`]: 'Name and note',
      '/share': 'Share',
      '/unknown': 'Not found',
    };
    for (const [path, text] of Object.entries(expectedTexts)) {
      act(() => router.push(path));
      await flushRendering();
      expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
      act(() => router.back());
    }
  });
});
