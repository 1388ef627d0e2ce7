import { Linking } from 'react-native';

import type { DeviceCheck, DeviceCheckResults } from '@core/readiness/deviceChecks';
import { runGuarded } from '@core/runtime/runGuarded';
import type { DeviceChecks } from '@ports/device';

interface PlatformChecks {
  /** A reader that rejects leaves only its own checks out of the results. */
  readers: (() => Promise<DeviceCheckResults>)[];
  /** The app's settings page opens when a check's resolver is absent or rejects. */
  resolvers: Partial<Record<DeviceCheck, () => Promise<unknown>>>;
}

export function createDeviceChecks({ readers, resolvers }: PlatformChecks): DeviceChecks {
  return {
    async readResults() {
      const results: DeviceCheckResults = {};
      await Promise.all(
        readers.map((readChecks) =>
          runGuarded('Reading a device check', async () =>
            Object.assign(results, await readChecks()),
          ),
        ),
      );
      return results;
    },

    async resolveCheck(check) {
      const resolver = resolvers[check];
      const isHandled = resolver && (await runGuarded(`Resolving the ${check} check`, resolver));
      if (!isHandled) await Linking.openSettings();
    },
  };
}
