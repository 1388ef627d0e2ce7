import { screen } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { BackHandler, Platform } from 'react-native';

import { renderScreen } from '../../../test/support/renderScreen';
import { Sheet } from './Sheet';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

async function renderOnAndroid({ isFocused }) {
  jest.replaceProperty(Platform, 'OS', 'android');
  useIsFocused.mockReturnValue(isFocused);
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  renderScreen(<Sheet title="Zones" closeLabel="Close" onClose={onClose} footer={null} />, null);
  await screen.findByText('Zones');
  return { addEventListener, onClose };
}

test('the Back button closes the sheet instead of leaving the app', async () => {
  const { addEventListener, onClose } = await renderOnAndroid({ isFocused: true });
  const [, handleBackPress] = addEventListener.mock.lastCall;

  expect(handleBackPress()).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a sheet on an unfocused screen does not handle the Back button', async () => {
  const { addEventListener } = await renderOnAndroid({ isFocused: false });

  expect(addEventListener).not.toHaveBeenCalled();
});
