import { createReadinessLines, type ReadinessLine } from '@core/readiness/readinessLines';
import { useServices, useServiceState, useSettings } from '@state/servicesContext';

/** Null until the device checks have been read. */
export function useReadinessLines(): ReadinessLine[] | null {
  const { readiness, position, inputs } = useServices();
  const results = useServiceState(readiness.store, (state) => state.results);
  const accuracyM = useServiceState(position.store, ({ fix }) => fix?.accuracyM ?? null);
  const isGpsJumpy = useServiceState(readiness.steadyGps.store, (state) => state.isGpsJumpy);
  const battery = useServiceState(inputs.store, (state) => state.battery);
  const settings = useSettings();
  return results && createReadinessLines({ results, accuracyM, isGpsJumpy, battery, settings });
}
