import { setImmediate as flushPromises } from 'node:timers/promises';

import { getDestination } from '@core/geo/geodesy';
import type { Ports } from '@ports/ports';
import { startServices } from '@state/services';

import { SettableBilling } from '../../dev/billing/settableBilling';
import { createFakeDevicePorts } from '../../dev/phone/fakeDevicePorts';
import { createFakeOutputPorts } from '../../dev/phone/fakeOutputPorts';
import { FakePhone } from '../../dev/phone/fakePhone';
import { connectBackend } from '../../dev/push/fakeNetwork';
import { LocalPushGateway } from '../../dev/push/localPushGateway';
import { createMemoryBackend } from '../backend/memory/memoryBackend';
import { ANCHOR, createSetup, START_TIME_MS } from './fixtures';
import { MemoryStorage } from './memoryStorage';

export type TestApp = Awaited<ReturnType<typeof startTestApp>>;

/** Starts the app's real services over fake ports and a manual clock. */
export async function startTestApp({
  storage = new MemoryStorage(),
  secrets = new MemoryStorage(),
  wallMs = START_TIME_MS,
  isForeground = true,
  /** Phones that are given the same `server` share one backend. */
  server = createMemoryBackend(),
  billingState = {} as Partial<ReturnType<SettableBilling['state']['getState']>>,
  portOverrides = {} as Partial<Ports> | ((phone: FakePhone) => Partial<Ports>),
} = {}) {
  const phone = new FakePhone();
  phone.conditions.setState({ isForeground });
  const time = { wallMs, monotonicMs: 0 };
  const clock = { read: () => ({ ...time }) };
  const outputPorts = createFakeOutputPorts(phone, clock);
  const backend = connectBackend(phone, server.backend);
  const pushGateway = new LocalPushGateway(backend, outputPorts.reminders);
  const billing = new SettableBilling(phone, clock);
  billing.state.setState(billingState);
  const services = startServices({
    ...createFakeDevicePorts(phone, 'Test phone'),
    ...outputPorts,
    backend,
    pushGateway,
    billing,
    clock,
    storage,
    secrets,
    sharing: {
      shareText: async (sharedText) => phone.outputs.setState({ sharedText }),
      shareFile: async ({ content }) => phone.outputs.setState({ sharedText: content }),
    },
    baseMap: null,
    ...(typeof portOverrides === 'function' ? portOverrides(phone) : portOverrides),
  });
  await services.loaded;
  await flushPromises();

  /** Advances both clocks, with one tick per second. */
  async function advanceTime(seconds: number) {
    for (let second = 0; second < seconds; second++) {
      time.wallMs += 1000;
      time.monotonicMs += 1000;
      phone.ticks.emit();
      await flushPromises();
    }
  }

  /** Advances one second, then delivers a fix `distanceM` from `ANCHOR`. */
  async function sendFix(distanceM: number, { accuracyM = 5, bearingDeg = 0 } = {}) {
    await advanceTime(1);
    const position = getDestination(ANCHOR, bearingDeg, distanceM);
    phone.fixes.emit([{ ...position, accuracyM, t: time.wallMs }]);
    await flushPromises();
  }

  /** Starts a new process over the same storage. */
  function restartApp(downtimeS = 0, { isForeground = true } = {}) {
    return startTestApp({
      storage,
      secrets,
      wallMs: time.wallMs + downtimeS * 1000,
      isForeground,
      server,
      billingState: billing.state.getState(),
      portOverrides,
    });
  }

  const getOutputs = phone.outputs.getState;
  return {
    services,
    phone,
    server,
    pushGateway,
    billing,
    storage,
    secrets,
    time,
    getOutputs,
    advanceTime,
    sendFix,
    restartApp,
  };
}

/** An app whose watch has a 25 m limit and one fix, 10 m from the anchor. */
export async function startArmedApp(options?: Parameters<typeof startTestApp>[0]) {
  const app = await startTestApp(options);
  app.services.watch.arm(createSetup());
  await app.sendFix(10);
  return app;
}
