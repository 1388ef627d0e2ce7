import { ExpoRoot } from 'expo-router';

import type { Services } from '@state/services';
import { ServicesContext } from '@state/servicesContext';

const routeContext = require.context('../../../app');

export function AppRoot({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
