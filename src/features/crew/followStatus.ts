import type { AlertText } from '@core/alarms/alert';
import { LINK_LOSS_TEXTS } from '@core/crew/crewAlerts';
import { describeCrewNotice } from '@core/crew/crewNotice';
import type { CrewSummary } from '@core/crew/crewSummary';
import type { IconName } from '@ui/components/Icon';
import type { Tone } from '@ui/theme';

/** Whether this phone would ring for its boat and, if not, the most important reason. */
export interface FollowStatus extends AlertText {
  kind: 'link_lost' | 'off_watch' | 'not_permitted' | 'drag_alert_off' | 'no_watch' | 'ready';
  icon: IconName;
  tone: Tone;
}

const READY: FollowStatus = {
  kind: 'ready',
  icon: 'bell-check-outline',
  tone: 'safe',
  title: 'This phone will ring',
  body: 'You can lock it. Keep it online and on charge.',
};

const OFF_WATCH: FollowStatus = {
  kind: 'off_watch',
  icon: 'bell-sleep-outline',
  tone: 'caution',
  title: 'Off watch',
  body: 'This phone won’t ring.',
};

const NOT_PERMITTED: FollowStatus = {
  kind: 'not_permitted',
  icon: 'bell-cancel-outline',
  tone: 'caution',
  title: 'This phone can’t wake you',
  body: 'One of its settings stops it from ringing while locked.',
};

const DRAG_ALERT_OFF: FollowStatus = {
  kind: 'drag_alert_off',
  icon: 'bell-off-outline',
  tone: 'caution',
  title: 'The boat’s drag alarm is off',
  body: 'No phone rings for a drag until the skipper switches it on.',
};

const NO_WATCH: FollowStatus = {
  kind: 'no_watch',
  icon: 'bell-off-outline',
  tone: 'neutral',
  title: 'No anchor watch is running',
  body: 'To be woken, open this app after the skipper has armed.',
};

const OFFLINE: FollowStatus = {
  kind: 'no_watch',
  icon: 'cloud-off-outline',
  tone: 'caution',
  title: 'The server can’t be reached',
  body: 'This phone can’t tell whether a watch is running, and won’t ring. Check its connection.',
};

function describeMissingWatch(summary: CrewSummary, boatName: string, isOffline: boolean) {
  if (isOffline) return OFFLINE;
  const reason = summary.isLapsed ? 'premium_lapsed' : summary.notice?.reason;
  if (!reason) return NO_WATCH;
  return { ...NO_WATCH, ...describeCrewNotice({ reason, boatName }), tone: 'caution' } as const;
}

export function getFollowStatus(
  summary: CrewSummary,
  boatName: string,
  isOffline: boolean,
): FollowStatus {
  const { snapshot, linkLossCause, isOffWatch, blockingCheck } = summary;
  if (!snapshot) return describeMissingWatch(summary, boatName, isOffline);
  if (linkLossCause) {
    const text = LINK_LOSS_TEXTS[linkLossCause];
    return { ...text, kind: 'link_lost', icon: 'link-variant-off', tone: 'caution' };
  }
  if (isOffWatch) return OFF_WATCH;
  if (blockingCheck) return NOT_PERMITTED;
  if (snapshot.isDragAlertOff) return DRAG_ALERT_OFF;
  // The safe colour would read as "holding" beside an alarm or a stale position.
  return snapshot.status === 'armed' ? READY : { ...READY, tone: 'neutral' };
}

/** Says "Watching" only while the boat's status is arriving and this phone is on watch. */
export function getFollowHeadline({ kind }: FollowStatus, boatName: string): string {
  if (kind === 'link_lost') return `No link to ${boatName}`;
  if (kind === 'off_watch') return `Won’t ring for ${boatName}`;
  return kind === 'no_watch' ? `Waiting for ${boatName}` : `Watching ${boatName}`;
}
