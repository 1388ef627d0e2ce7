import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import type { WatchSnapshot } from '@core/watch/watchSnapshot';
import type { SourcedAlert } from '@state/alarms/outputService';
import { useServices, useServiceState } from '@state/servicesContext';
import { Notice } from '@ui/components/Notice';
import { MAX_CONTENT_WIDTH, SPACING } from '@ui/metrics';

import { AcknowledgementNotice } from '../crew/AcknowledgementNotice';
import { WatchingBanner } from '../crew/WatchingBanner';
import { AlarmPlot } from './AlarmPlot';
import { AlarmReadings } from './AlarmReadings';
import { ALERT_APPEARANCES } from './alertAppearance';
import { isDragAlert } from './isDragAlert';
import { SkipperActions } from './SkipperActions';

interface AlarmDetailsProps {
  topAlert: SourcedAlert;
  otherAlerts: SourcedAlert[];
  watch: WatchSnapshot | null;
}

function isLocalDragAlert(alert: SourcedAlert): boolean {
  return alert.source === 'watch' && isDragAlert(alert);
}

export function AlarmDetails({ topAlert, otherAlerts, watch }: AlarmDetailsProps) {
  const boatName = useServiceState(useServices().boat.store, ({ boat }) => boat?.name);
  return (
    <View style={styles.details}>
      {topAlert.source === 'crew' && boatName && (
        <WatchingBanner showDistance boatName={boatName} />
      )}
      <AcknowledgementNotice alarmId={topAlert.id} />
      {otherAlerts.map(({ id, kind, title, body }) => (
        <Notice
          key={id}
          tone={ALERT_APPEARANCES[kind].isUrgent ? 'alarm' : 'caution'}
          icon={ALERT_APPEARANCES[kind].icon}
          message={`${title}. ${body}`}
        />
      ))}
      {watch && (
        <>
          <AlarmReadings alert={topAlert} watch={watch} />
          <ErrorBoundary fallback={<Notice tone="neutral" message="The plot cannot be shown." />}>
            <AlarmPlot watch={watch} />
          </ErrorBoundary>
        </>
      )}
      {[topAlert, ...otherAlerts].some(isLocalDragAlert) && <SkipperActions />}
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
