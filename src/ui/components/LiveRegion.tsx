import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, Platform, View, type ViewProps } from 'react-native';

interface LiveRegionProps extends ViewProps {
  /** The region's text. iOS has no live regions, so VoiceOver is given this instead. */
  announcement: string;
}

/** A view that screen readers announce when it appears or its wording changes. */
export function LiveRegion({ announcement, ...viewProps }: LiveRegionProps) {
  // A queued announcement cannot interrupt that of an alarm.
  const queueAnnouncement = useEffectEvent(() =>
    AccessibilityInfo.announceForAccessibilityWithOptions(announcement, { queue: true }),
  );
  // Numbers can change with every fix.
  const wording = announcement.replace(/[\d.]/g, '');
  useEffect(() => {
    if (Platform.OS === 'ios') queueAnnouncement();
  }, [wording]);
  return <View aria-live="polite" collapsable={false} {...viewProps} />;
}
