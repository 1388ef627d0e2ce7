import { useState } from 'react';

import type { Services } from '@state/services';

import type { PanelProps } from './controls';

type PhoneWindow = Window & { ridingLight: PanelProps };

/** Another instance of the dev entry, with its own storage and simulator. */
export function useSecondPhone() {
  const [loading, setLoading] = useState<PromiseWithResolvers<Services> | null>(null);

  function open(): Promise<Services> {
    const nextLoading = loading ?? Promise.withResolvers<Services>();
    setLoading(nextLoading);
    return nextLoading.promise;
  }

  const frame = loading && (
    <iframe
      className="phone"
      title="Second phone"
      src="/?phone=2"
      onLoad={({ currentTarget }) =>
        loading.resolve((currentTarget.contentWindow as PhoneWindow).ridingLight.services)
      }
    />
  );
  return { frame, open, close: () => setLoading(null) };
}
