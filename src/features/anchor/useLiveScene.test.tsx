import { act, renderHook } from '@testing-library/react-native';

import { ScreenHiddenContext, ServicesContext } from '@state/servicesContext';

import { createSetup } from '../../../test/support/fixtures';
import { startTestApp } from '../../../test/support/testApp';
import { useLiveScene } from './useLiveScene';

async function renderArmedScene() {
  const app = await startTestApp();
  app.services.watch.arm(createSetup());
  await app.sendFix(10);
  let isHidden = false;
  const { result, rerender } = renderHook(useLiveScene, {
    wrapper: ({ children }) => (
      <ServicesContext value={app.services}>
        <ScreenHiddenContext value={isHidden}>{children}</ScreenHiddenContext>
      </ServicesContext>
    ),
  });

  function setHidden(value: boolean) {
    isHidden = value;
    rerender();
  }

  return { app, result, setHidden, initialScene: result.current };
}

test('a tick keeps the scene reference', async () => {
  const { app, result, initialScene } = await renderArmedScene();

  await act(() => app.advanceTime(1));

  expect(result.current).toBe(initialScene);
});

test('ticks alone mark the boat as stale', async () => {
  const { app, result } = await renderArmedScene();

  await act(() => app.advanceTime(31));

  expect(result.current.boat.isStale).toBe(true);
});

test('a hidden screen does not render a fix', async () => {
  const { app, result, setHidden, initialScene } = await renderArmedScene();
  setHidden(true);

  await act(() => app.sendFix(15, { accuracyM: 8 }));

  expect(result.current).toBe(initialScene);
});

test('a screen that is shown again has the latest fix', async () => {
  const { app, result, setHidden } = await renderArmedScene();
  setHidden(true);
  await act(() => app.sendFix(15, { accuracyM: 8 }));

  setHidden(false);

  expect(result.current.boat.accuracyM).toBe(8);
});

test('a screen that is shown again follows further fixes', async () => {
  const { app, result, setHidden } = await renderArmedScene();
  setHidden(true);
  setHidden(false);

  await act(() => app.sendFix(15, { accuracyM: 8 }));

  expect(result.current.boat.accuracyM).toBe(8);
});
