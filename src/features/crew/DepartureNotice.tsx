import { describeCrewNotice } from '@core/crew/crewNotice';
import { useServices, useServiceState } from '@state/servicesContext';
import { Notice } from '@ui/components/Notice';

/** Says why this phone stopped following a boat, until the user dismisses it. */
export function DepartureNotice() {
  const { crew } = useServices();
  const notice = useServiceState(crew.store, (state) => state.notice);
  if (!notice) return null;

  const { title, body } = describeCrewNotice(notice);
  return (
    <Notice
      icon="bell-off-outline"
      message={`${title}. ${body}`}
      action={{ label: 'OK', onPress: () => crew.dismissNotice() }}
    />
  );
}
