import { listShareEntries, type ShareEntry } from '@core/share/shareList';
import { useServices, useServiceState } from '@state/servicesContext';

export function useShareEntries(): ShareEntry[] {
  const { share, syncQueue } = useServices();
  const list = useServiceState(share.list.store, (state) => state);
  const operations = useServiceState(syncQueue.store, (queue) => queue.operations);
  return listShareEntries(list, operations);
}
