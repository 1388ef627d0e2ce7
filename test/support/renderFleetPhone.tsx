import { setImmediate as flushPromises } from 'node:timers/promises';

import { act, fireEvent, getMockContext, renderRouter, screen } from 'expo-router/testing-library';

import { ServicesContext } from '@state/servicesContext';

import type { FleetPhone } from '../sync/support/fleet';
import { findStringsOutsideText } from './stringsOutsideText';

// Compiling the routes with an empty cache is slow, and at import it counts against no test timeout.
const routeContext = getMockContext('app');
for (const routePath of routeContext.keys()) routeContext(routePath);

async function flushAndCheckRendering() {
  await act(() => flushPromises());
  expect(findStringsOutsideText(screen.root)).toEqual([]);
}

/**
 * Renders the app's real routes natively over a phone's services, starting at `path`.
 * A null `path` starts at the URL that launched the app.
 */
export async function renderFleetPhone(
  { services }: FleetPhone,
  path: string | null,
  { hasCompletedWelcome = true } = {},
) {
  services.settings.update({ hasCompletedWelcome });
  renderRouter('app', {
    initialUrl: path,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await flushAndCheckRendering();
}

/** Resolves once the requests that the press starts on the in-memory backend have settled. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushAndCheckRendering();
}
