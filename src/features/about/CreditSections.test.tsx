import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { MAPBOX_CREDITS } from '@core/chart/mapboxTiles';

import { renderScreen } from '../../../test/support/renderScreen';
import { MapCreditsSection } from './CreditSections';

jest.mock('@ui/components/Icon', () => ({ Icon: () => null }));

beforeEach(() => {
  renderScreen(<MapCreditsSection />, { ports: { baseMap: { credits: MAPBOX_CREDITS } } });
});

it('lists the credits of both chart views, each once', () => {
  const labels = screen.getAllByText(/^©/).map(({ props }) => props.children);
  expect(labels).toEqual(['© Mapbox', '© OpenStreetMap', '© Maxar']);
});

it('opens the page of a credit', () => {
  const openUrl = jest.spyOn(Linking, 'openURL');
  fireEvent.press(screen.getByText('© OpenStreetMap'));
  expect(openUrl).toHaveBeenCalledWith('https://www.openstreetmap.org/copyright');
});
