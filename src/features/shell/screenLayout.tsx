import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { ScreenHiddenContext } from '@state/servicesContext';

import { ScreenErrorBoundary } from './ScreenErrorBoundary';

function ScreenLayout({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  return (
    <ScreenHiddenContext value={!isFocused}>
      <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
    </ScreenHiddenContext>
  );
}

/** A navigator's `screenLayout`: each screen fails by itself, and does not render while hidden. */
export function renderScreenLayout({ children }: { children: ReactNode }) {
  return <ScreenLayout>{children}</ScreenLayout>;
}
