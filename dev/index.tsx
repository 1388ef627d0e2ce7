import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@features/shell/AppRoot';
import { startServices } from '@state/services';

import { createDevPorts } from './devPorts';
import { followAnchor } from './panel/followAnchor';
import { Workbench } from './panel/Workbench';
import { persistStore } from './persistStore';
import { Simulator } from './simulation/simulator';

const query = new URLSearchParams(window.location.search);
// Navigation drops the query string. `window.name` survives a reload, and each frame has its own.
const phoneId = query.get('phone') || window.name || '1';
window.name = phoneId;

const simulator = new Simulator(Number(query.get('seed') ?? 1));
persistStore(`phone-${phoneId}/simulator`, simulator.store);
persistStore(`phone-${phoneId}/conditions`, simulator.phone.conditions);

const ports = createDevPorts(simulator, phoneId);
const services = startServices(ports);
followAnchor(simulator, services);
simulator.start();

// The handle for browser tests, benchmarks and the console.
Object.assign(window, { ridingLight: { simulator, services } });

registerRootComponent(function DevApp() {
  return (
    <Workbench simulator={simulator} services={services} billing={ports.billing}>
      <AppRoot services={services} />
    </Workbench>
  );
});
