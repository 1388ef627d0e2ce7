import { ExpoRoot } from 'expo-router';

import type { Services } from '@state/services';
import { ServicesContext } from '@state/servicesContext';

import { routeContext } from './routeContext';

export function AppRoot({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
