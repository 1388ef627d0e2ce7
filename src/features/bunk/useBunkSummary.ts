import { describeSyncProblem } from '@core/sync/syncStatus';
import { useFollowedBoatName, useFollowStatus } from '@features/crew/followHooks';
import { getFollowHeadline } from '@features/crew/followStatus';
import { describeDisabledAlerts } from '@features/watch/standingNotices';
import { useDisplayedWatch } from '@features/watch/useDisplayedWatch';
import { useEffectiveSettings } from '@features/watch/useEffectiveSettings';
import { summarizeWatch } from '@features/watch/watchSummary';
import { useServices, useServiceState } from '@state/servicesContext';

/** The header's summary, with whatever would keep this phone or the crew's from ringing. */
export function useBunkSummary() {
  const settings = useEffectiveSettings();
  const watch = useDisplayedWatch();
  const summary = summarizeWatch(watch, settings);
  const syncStatus = useServiceState(useServices().sync.store, ({ status }) => status);
  const boatName = useFollowedBoatName();
  const followStatus = useFollowStatus(boatName ?? '');

  const standingWarning =
    describeDisabledAlerts(settings) ?? describeSyncProblem(syncStatus)?.title;
  const isHolding = watch?.status === 'armed' && watch.motion !== 'moving';
  const bunkSummary = {
    ...summary,
    headline: boatName && getFollowHeadline(followStatus, boatName),
    warning: isHolding ? standingWarning : summary.detail,
  };
  const { kind, icon, tone, title, body } = followStatus;
  if (!boatName || kind === 'ready') return bunkSummary;
  if (kind === 'link_lost') {
    return { ...bunkSummary, icon, tone, word: title, warning: body, currentFix: null };
  }
  return { ...bunkSummary, tone, warning: title };
}
