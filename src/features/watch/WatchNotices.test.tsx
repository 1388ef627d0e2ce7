import { act, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../test/support/renderScreen';
import { Fleet } from '../../../test/sync/support/fleet';
import { WatchNotices } from './WatchNotices';

jest.mock('expo-router', () => ({ useRouter: jest.fn() }));

async function renderWithDragAlertOff(role) {
  const { services } = (await new Fleet().startCrewedWatch())[role];
  renderScreen(<WatchNotices />, services);
  await act(async () => services.settings.update({ alertDrag: false }));
}

test('the phone that keeps watch says that its drag alert is off', async () => {
  await renderWithDragAlertOff('skipper');
  expect(screen.getByText('Drag alert is off')).toBeVisible();
});

test('a crew phone, which always rings for a drag, shows no such notice', async () => {
  await renderWithDragAlertOff('crew');
  expect(screen.queryByText('Drag alert is off')).toBeNull();
});
