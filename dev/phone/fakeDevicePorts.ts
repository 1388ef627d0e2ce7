import type { Ports } from '@ports/ports';

import type { FakePhone } from './fakePhone';

/** Sensor and system ports that report `phone.conditions`. */
export function createFakeDevicePorts(phone: FakePhone, deviceName: string) {
  const { conditions, outputs } = phone;
  return {
    ticker: {
      subscribe: phone.ticks.subscribe,
      setBackgroundEnabled: async (isBackgroundTickEnabled) =>
        outputs.setState({ isBackgroundTickEnabled }),
    },
    lifecycle: {
      isForeground: () => conditions.getState().isForeground,
      subscribe: (listener) =>
        conditions.subscribe(({ isForeground }, previous) => {
          if (isForeground !== previous.isForeground) listener(isForeground);
        }),
    },
    location: {
      setRequest: async (locationRequest) => outputs.setState({ locationRequest }),
      subscribe: phone.fixes.subscribe,
      isProviderOn: async () => conditions.getState().checks.locationServices === true,
    },
    compass: {
      subscribe: (listener) => {
        listener(conditions.getState().headingDeg);
        return conditions.subscribe(({ headingDeg }) => listener(headingDeg));
      },
    },
    device: {
      name: deviceName,
      localeUnits: 'metric',
      createUuid: () => crypto.randomUUID(),
      readBattery: async () => conditions.getState().battery,
      setKeepAwake: async (isKeptAwake) => outputs.setState({ isKeptAwake }),
    },
    deviceChecks: {
      readResults: async () => conditions.getState().checks,
      resolveCheck: async (check) => {
        if (!conditions.getState().deniesRequests) phone.setChecks({ [check]: true });
      },
    },
  } satisfies Partial<Ports>;
}
