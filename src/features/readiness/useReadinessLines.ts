import { createReadinessLines, type ReadinessLine } from '@core/readiness/readinessLines';
import { useServices, useServiceState } from '@state/servicesContext';

import { useFollowedBoatName } from '../crew/followHooks';
import { useEffectiveSettings } from '../watch/useEffectiveSettings';

/** Null until the device checks have been read. */
export function useReadinessLines(): ReadinessLine[] | null {
  const { readiness, position, inputs } = useServices();
  const results = useServiceState(readiness.store, (state) => state.results);
  const accuracyM = useServiceState(position.store, ({ fix }) => fix?.accuracyM ?? null);
  const isGpsJumpy = useServiceState(readiness.steadyGps.store, (state) => state.isGpsJumpy);
  const battery = useServiceState(inputs.store, (state) => state.battery);
  const settings = useEffectiveSettings();
  const isCrewPhone = useFollowedBoatName() !== null;
  if (!results) return null;

  const lines = createReadinessLines({ results, accuracyM, isGpsJumpy, battery, settings });
  // Steady GPS has an effect only on the phone that runs the watch.
  return isCrewPhone ? lines.filter(({ id }) => id !== 'steadyGps') : lines;
}
