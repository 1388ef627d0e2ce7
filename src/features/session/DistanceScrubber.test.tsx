import { fireEvent, screen } from '@testing-library/react-native';

import { getReplayFrame } from '@core/session/sessionReplay';

import { renderScreen } from '../../../test/support/renderScreen';
import { createSession, getTimeAt } from '../../../test/support/sessionFixtures';
import { startTestApp } from '../../../test/support/testApp';
import { DistanceScrubber } from './DistanceScrubber';

test.each([
  ['increment', 1],
  ['decrement', -1],
])('the screen reader action %p steps the time by %p', async (actionName, expectedStepCount) => {
  const { services } = await startTestApp();
  const session = createSession();
  const frame = getReplayFrame(session, [], getTimeAt(50));
  const onStep = jest.fn();
  renderScreen(
    <DistanceScrubber
      session={session}
      fixes={[]}
      frame={frame}
      onSeek={jest.fn()}
      onStep={onStep}
    />,
    services,
  );

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });

  expect(onStep.mock.calls).toEqual([[expectedStepCount]]);
});
