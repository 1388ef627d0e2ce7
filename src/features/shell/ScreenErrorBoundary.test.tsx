import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createSetup } from '../../../test/support/fixtures';
import { renderScreen } from '../../../test/support/renderScreen';
import { startTestApp } from '../../../test/support/testApp';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

const Content = jest.fn();

beforeEach(async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  Content.mockImplementation(() => {
    throw new Error('Content failed');
  });
  const { services } = await startTestApp();
  services.watch.arm(createSetup());
  renderScreen(
    <ScreenErrorBoundary>
      <Content />
    </ScreenErrorBoundary>,
    services,
  );
});

test('a failed screen states that the watch is still running', () => {
  expect(screen.getByText(/watch is still running/)).toBeOnTheScreen();
});

test('"Try again" renders the screen again', () => {
  Content.mockImplementation(() => <Text>Recovered</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
