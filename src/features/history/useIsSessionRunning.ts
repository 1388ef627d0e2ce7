import { useServices, useServiceState } from '@state/servicesContext';

export function useIsSessionRunning(sessionId: string): boolean {
  return useServiceState(useServices().watch.store, ({ state }) => state?.sessionId === sessionId);
}
