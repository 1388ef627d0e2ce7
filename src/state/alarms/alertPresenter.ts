import { getAlertSound, type Alert } from '@core/alarms/alert';
import { runGuarded } from '@core/runtime/runGuarded';
import type { Settings } from '@core/settings/settings';
import type { Ports } from '@ports/ports';

/** Drives the siren, the vibration and the lock-screen notification. */
export class AlertPresenter {
  /** Initially true, to dismiss a notification left by an earlier process. */
  private needsStop = true;

  constructor(private readonly ports: Ports) {}

  /** `alerts` must be in descending priority. */
  update(alerts: Alert[], settings: Settings): void {
    const soundingAlerts = alerts.filter((alert) => alert.phase === 'sounding');
    const [topAlert] = soundingAlerts;
    if (!topAlert) {
      if (this.needsStop) void this.stopOutputs();
      return;
    }

    this.needsStop = true;
    const { siren, vibrator, alarmNotifier } = this.ports;
    const { volume, vibrate } = settings;
    const sound = getAlertSound(topAlert.kind, settings);
    const notification = { title: topAlert.title, body: topAlert.body, sound, volume, vibrate };
    const alarmIds = soundingAlerts.map((alert) => alert.id);
    void runGuarded('siren.play', () => siren.play({ sound, volume }));
    void runGuarded('vibrator.start', () => (vibrate ? vibrator.start() : vibrator.stop()));
    void runGuarded('alarmNotifier.show', () => alarmNotifier.show(notification, alarmIds));
  }

  private async stopOutputs(): Promise<void> {
    const { siren, vibrator, alarmNotifier } = this.ports;
    this.needsStop = false;
    const results = await Promise.all([
      runGuarded('siren.stop', () => siren.stop()),
      runGuarded('vibrator.stop', () => vibrator.stop()),
      runGuarded('alarmNotifier.dismiss', () => alarmNotifier.dismiss()),
    ]);
    if (results.includes(false)) this.needsStop = true;
  }
}
