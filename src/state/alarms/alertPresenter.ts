import { getAlertSound, type Alert } from '@core/alarms/alert';
import { runGuarded } from '@core/runtime/runGuarded';
import type { Settings } from '@core/settings/settings';
import type { Ports } from '@ports/ports';

import { RetriedCall } from '../device/retriedCall';

const STOP_RETRY_INTERVAL_MS = 1000;

/** Drives the siren, the vibration and the lock-screen notification. */
export class AlertPresenter {
  /** Initially due, to dismiss a notification left by an earlier process. */
  private readonly stopCalls: Record<'siren' | 'vibrator' | 'notifier', RetriedCall>;

  constructor(private readonly ports: Ports) {
    this.stopCalls = {
      siren: new RetriedCall('siren.stop', ports.clock, STOP_RETRY_INTERVAL_MS),
      vibrator: new RetriedCall('vibrator.stop', ports.clock, STOP_RETRY_INTERVAL_MS),
      notifier: new RetriedCall('alarmNotifier.dismiss', ports.clock, STOP_RETRY_INTERVAL_MS),
    };
  }

  /** `alerts` must be in descending priority. */
  presentAlerts(alerts: Alert[], settings: Settings): void {
    const soundingAlerts = alerts.filter((alert) => alert.phase === 'sounding');
    const [topAlert] = soundingAlerts;
    if (!topAlert) {
      this.stopOutputs();
      return;
    }

    for (const stopCall of Object.values(this.stopCalls)) stopCall.invalidate();
    const { siren, vibrator, alarmNotifier } = this.ports;
    const { volume, vibrate } = settings;
    const sound = getAlertSound(topAlert.kind, settings);
    const notification = { title: topAlert.title, body: topAlert.body, sound, volume, vibrate };
    const alarmIds = soundingAlerts.map((alert) => alert.id);
    void runGuarded('siren.play', () => siren.play({ sound, volume }));
    void runGuarded('vibrator.start', () => (vibrate ? vibrator.start() : vibrator.stop()));
    void runGuarded('alarmNotifier.show', () => alarmNotifier.show(notification, alarmIds));
  }

  private stopOutputs(): void {
    const { siren, vibrator, alarmNotifier } = this.ports;
    this.stopCalls.siren.runIfDue(() => siren.stop());
    this.stopCalls.vibrator.runIfDue(() => vibrator.stop());
    this.stopCalls.notifier.runIfDue(() => alarmNotifier.dismiss());
  }
}
