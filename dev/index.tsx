import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@features/shell/AppRoot';
import { startServices } from '@state/services';

import { createDevPorts } from './devPorts';
import { Workbench } from './panel/Workbench';
import { persistStore } from './persistStore';
import { Simulator } from './simulation/simulator';

const query = new URLSearchParams(window.location.search);
// Navigation drops the query string, so the tab remembers which phone it shows.
const phoneId = query.get('phone') ?? sessionStorage.getItem('phoneId') ?? '1';
sessionStorage.setItem('phoneId', phoneId);

const simulator = new Simulator(Number(query.get('seed') ?? 1));
persistStore(`phone-${phoneId}/simulator`, simulator.store);
persistStore(`phone-${phoneId}/conditions`, simulator.phone.conditions);

const services = startServices(createDevPorts(simulator, phoneId));
services.watch.subscribeToTransitions(({ next }) => {
  if (next.endedAt === null) simulator.anchorToSetup(next.setup);
  else simulator.raiseAnchor();
});
simulator.start();

// The handle for browser tests, benchmarks and the console.
Object.assign(window, { ridingLight: { simulator, services } });

registerRootComponent(function DevApp() {
  return (
    <Workbench simulator={simulator} services={services}>
      <AppRoot services={services} />
    </Workbench>
  );
});
