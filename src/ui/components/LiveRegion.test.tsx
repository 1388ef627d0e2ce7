import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { LiveRegion } from './LiveRegion';

const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');

beforeEach(() => {
  announce.mockClear();
  render(<LiveRegion announcement="Not on charge: 80%" />);
});

test('queues its text for VoiceOver when it appears', () => {
  expect(announce.mock.calls).toEqual([['Not on charge: 80%', { queue: true }]]);
});

test('announces new wording', () => {
  screen.rerender(<LiveRegion announcement="Power saving is on" />);

  expect(announce).toHaveBeenLastCalledWith('Power saving is on', { queue: true });
});

test('does not announce a changed number', () => {
  screen.rerender(<LiveRegion announcement="Not on charge: 79%" />);

  expect(announce).toHaveBeenCalledTimes(1);
});
