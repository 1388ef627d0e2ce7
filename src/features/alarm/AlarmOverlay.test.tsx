import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Keyboard, Platform } from 'react-native';

import { createSetup } from '../../../test/support/fixtures';
import { renderScreen } from '../../../test/support/renderScreen';
import { startTestApp } from '../../../test/support/testApp';
import { MiniChart } from '../chart/MiniChart';
import { AlarmOverlay } from './AlarmOverlay';

jest.mock('@ui/components/Icon', () => ({ Icon: () => null }));
jest.mock('../chart/MiniChart', () => ({ MiniChart: jest.fn() }));

let app;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  jest.clearAllMocks();
  jest.mocked(MiniChart).mockImplementation(() => null);
  app = await startTestApp();
  app.services.watch.arm(createSetup());
  await app.sendFix(50);
});

afterEach(() => jest.useRealTimers());

function renderOverlay() {
  renderScreen(<AlarmOverlay />, app.services);
}

function pressAcknowledge() {
  fireEvent.press(screen.getByRole('button', { name: 'Acknowledge' }));
}

test('ignores a tap at the instant that the alarm appears', () => {
  renderOverlay();

  pressAcknowledge();

  expect(app.getOutputs().siren).not.toBeNull();
});

test('accepts a tap one second after the alarm appears', () => {
  renderOverlay();
  act(() => jest.advanceTimersByTime(1000));

  pressAcknowledge();

  expect(app.getOutputs().siren).toBeNull();
});

test('announces a ring once, although the distance changes', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  renderOverlay();

  await act(() => app.sendFix(55));

  expect(announce.mock.calls).toEqual([[expect.stringContaining('Anchor dragging. 50 m')]]);
});

test('dismisses the keyboard', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  renderOverlay();

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('consumes the Android back button', () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');

  renderOverlay();
  platform.restore();

  const [, handleBackPress] = addEventListener.mock.lastCall;
  expect(handleBackPress()).toBe(true);
});

test('keeps its buttons when the plot throws', () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.mocked(MiniChart).mockImplementation(() => {
    throw new Error('MiniChart failed');
  });

  renderOverlay();
  logError.mockRestore();

  expect(screen.getByText('The plot cannot be shown.')).toBeOnTheScreen();
  expect(screen.getAllByRole('button')).toHaveLength(4);
});

test('offers only Silence and Acknowledge for a drag alert from the crew source', () => {
  const { outputs } = app.services;
  const { alerts } = outputs.store.getState();
  outputs.setRequest('watch', null);
  outputs.setRequest('crew', { alerts, location: null, watchdogDelayMs: null });

  renderOverlay();

  const labels = screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);
  expect(labels).toEqual(['Silence 60 s', 'Acknowledge']);
});
