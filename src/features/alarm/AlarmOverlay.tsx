import { useEffect, useEffectEvent } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AccessibilityInfo, BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { WatchSnapshot } from '@core/watch/watchSnapshot';
import type { SourcedAlert } from '@state/alarms/outputService';
import { useServices, useServiceState } from '@state/servicesContext';
import { EmptyState } from '@ui/components/EmptyState';
import { HintedScrollView } from '@ui/components/HintedScrollView';
import { usePalette } from '@ui/theme';

import { useDisplayedWatch } from '../watch/useDisplayedWatch';
import { AlarmActions } from './AlarmActions';
import { AlarmBanner, AlarmStatusBar } from './AlarmBanner';
import { AlarmDetails } from './AlarmDetails';
import { useIsTapGuardActive } from './useIsTapGuardActive';

/** Dismisses the keyboard, and consumes Android's back button while mounted. */
function useExclusiveInput(): void {
  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);
}

/** Announces once per ring, although `body` changes with every fix. */
function useAlertAnnouncement({ id, ringCount, title, body }: SourcedAlert): void {
  const announceAlert = useEffectEvent(() =>
    AccessibilityInfo.announceForAccessibility(`${title}. ${body}`),
  );
  useEffect(() => announceAlert(), [id, ringCount]);
}

/** A phone can keep its own watch and follow another. An alert shows the one that raised it. */
function useAlertWatch({ source }: SourcedAlert): WatchSnapshot | null {
  const displayedWatch = useDisplayedWatch();
  const crewSnapshot = useServiceState(useServices().crew.store, ({ snapshot }) => snapshot);
  return source === 'crew' ? crewSnapshot : displayedWatch;
}

function AlarmScreen({
  topAlert,
  otherAlerts,
}: {
  topAlert: SourcedAlert;
  otherAlerts: SourcedAlert[];
}) {
  const palette = usePalette();
  const watch = useAlertWatch(topAlert);
  const alerts = [topAlert, ...otherAlerts];
  const isTapGuardActive = useIsTapGuardActive(alerts);
  const isIdleTest = watch === null && alerts.every((alert) => alert.kind === 'test');
  useExclusiveInput();
  useAlertAnnouncement(alerts.find((alert) => alert.phase === 'sounding') ?? topAlert);

  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={topAlert.title}
      style={[StyleSheet.absoluteFill, { backgroundColor: palette.background }]}
    >
      {!isIdleTest && <AlarmStatusBar alert={topAlert} />}
      <SafeAreaView
        edges={['left', 'right']}
        style={[styles.fill, isTapGuardActive && styles.guarded]}
      >
        {/* The key scrolls a new top alert's banner back into view. */}
        <HintedScrollView
          key={topAlert.id}
          style={styles.fill}
          contentContainerStyle={styles.scrollContent}
        >
          {isIdleTest ? (
            <EmptyState icon="bell-ring-outline" title={topAlert.title} message={topAlert.body} />
          ) : (
            <>
              <AlarmBanner alert={topAlert} />
              <ErrorBoundary fallback={null}>
                <AlarmDetails topAlert={topAlert} otherAlerts={otherAlerts} watch={watch} />
              </ErrorBoundary>
            </>
          )}
        </HintedScrollView>
        <SafeAreaView
          edges={['bottom']}
          style={[
            styles.footer,
            { backgroundColor: palette.surface, borderColor: palette.divider },
          ]}
        >
          <AlarmActions alerts={alerts} />
        </SafeAreaView>
      </SafeAreaView>
    </View>
  );
}

/** Covers the whole app while any alert awaits acknowledgement. */
export function AlarmOverlay() {
  const { outputs } = useServices();
  const [topAlert, ...otherAlerts] = useServiceState(outputs.store, (state) => state.alerts);
  return topAlert ? <AlarmScreen topAlert={topAlert} otherAlerts={otherAlerts} /> : null;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  guarded: { pointerEvents: 'none' },
  scrollContent: { flexGrow: 1 },
  footer: { borderTopWidth: 1 },
});
