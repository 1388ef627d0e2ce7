import { setImmediate as flushPromises } from 'node:timers/promises';

import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { ServicesContext } from '@state/servicesContext';

import type { FleetPhone } from '../sync/support/fleet';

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
  const view = renderRouter('app', {
    initialUrl: path,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await act(() => flushPromises());
  await act(() => flushPromises());
  return view;
}

/** Resolves once the requests that the press starts on the in-memory backend have settled. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => flushPromises());
}
