import { router } from 'expo-router';

import { describeSyncProblem } from '@core/sync/syncStatus';
import { useServices, useServiceState } from '@state/servicesContext';
import { Notice } from '@ui/components/Notice';

import { useDisplayedWatchValue } from '../watch/useDisplayedWatch';
import { AcknowledgementNotice } from './AcknowledgementNotice';
import { DepartureNotice } from './DepartureNotice';
import { useFollowedBoatName } from './followHooks';
import { describeUnwakeableMembers } from './memberText';

/** The chart's notices about the crew. They are short, and the Crew tab has the rest. */
export function CrewNotices() {
  const { sync, members } = useServices();
  const status = useServiceState(sync.store, (state) => state.status);
  const wakeProblem = useServiceState(members.store, ({ unwakeableMembers }) =>
    describeUnwakeableMembers(unwakeableMembers),
  );
  const topAlarmId = useDisplayedWatchValue((watch) => watch?.alarms[0]?.id);
  const isFollowing = useFollowedBoatName() !== null;
  const message = status === 'live' ? wakeProblem : describeSyncProblem(status)?.title;
  return (
    <>
      {message && (
        <Notice
          icon="account-alert-outline"
          message={message}
          action={{ label: 'View', onPress: () => router.navigate('/crew') }}
        />
      )}
      {topAlarmId && <AcknowledgementNotice alarmId={topAlarmId} />}
      {!isFollowing && <DepartureNotice />}
    </>
  );
}
