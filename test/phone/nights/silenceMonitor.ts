import type { PhoneModel } from '../model/phoneModel';

const LIMIT_M = 25;
const ACCURACY_THRESHOLD_M = 20;
const SNOOZE_S = 60;
const DRAG_REPEAT_S = 120;
const GPS_REPEAT_S = 600;
/** The app polls the location switch, so it sees a recovery up to this much later. */
const PROVIDER_POLL_S = 5;

/**
 * Measures unjustified silence: the time for which the app has had no accurate fix inside the limit,
 * the user has not quieted it, and nothing was audible. It reads the phone and never the app's
 * state, and a notification that is only scheduled does not count.
 */
export class SilenceMonitor {
  longestSilenceS = 0;
  private silenceS = 0;
  private locationOnS = 0;
  private snoozeEndS = 0;
  private dragAcknowledgementEndS = 0;
  private gpsAcknowledgementEndS = 0;

  constructor(private readonly phone: PhoneModel) {}

  recordSnooze() {
    this.snoozeEndS = this.phone.state.elapsedS + SNOOZE_S;
  }

  recordAcknowledgement(notificationTitle: string) {
    const { elapsedS } = this.phone.state;
    if (notificationTitle.startsWith('GPS')) this.gpsAcknowledgementEndS = elapsedS + GPS_REPEAT_S;
    else this.dragAcknowledgementEndS = elapsedS + DRAG_REPEAT_S;
  }

  observeSecond() {
    const { state, conditions, location } = this.phone;
    const hasAccurateFix =
      location.lastDeliveryS === state.elapsedS && conditions.accuracyM <= ACCURACY_THRESHOLD_M;
    const isKnownSafe = hasAccurateFix && conditions.distanceM <= LIMIT_M;
    this.locationOnS = conditions.isLocationOn ? this.locationOnS + 1 : 0;
    if (hasAccurateFix && this.locationOnS > PROVIDER_POLL_S) this.gpsAcknowledgementEndS = 0;
    if (isKnownSafe) this.dragAcknowledgementEndS = 0;

    const quietEndS = Math.max(
      this.snoozeEndS,
      this.dragAcknowledgementEndS,
      this.gpsAcknowledgementEndS,
    );
    const isJustified = isKnownSafe || state.elapsedS <= quietEndS;
    this.silenceS = isJustified || this.phone.isAudible() ? 0 : this.silenceS + 1;
    this.longestSilenceS = Math.max(this.longestSilenceS, this.silenceS);
  }
}
