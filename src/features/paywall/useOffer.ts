import { useEffect, useState } from 'react';

import type { Offer } from '@core/premium/offer';
import { useServices } from '@state/servicesContext';

/** Loads the store's price. `offer` is null while it loads and after a failure. */
export function useOffer() {
  const { billing } = useServices().ports;
  const [offer, setOffer] = useState<Offer | null>(null);
  const [isLoading, setIsLoading] = useState(true);

  useEffect(() => {
    if (!isLoading) return;
    void billing
      .getOffer()
      .then(setOffer, () => setOffer(null))
      .finally(() => setIsLoading(false));
  }, [billing, isLoading]);

  return { offer, isLoading, reloadOffer: () => setIsLoading(true) };
}
