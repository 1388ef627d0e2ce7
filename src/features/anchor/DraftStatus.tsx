import { Text } from 'react-native-paper';

import type { WatchStatus } from '@core/watch/watchSelectors';
import { useServices, useServiceState } from '@state/servicesContext';
import { MAX_TEXT_SCALE } from '@ui/metrics';
import { getToneColors, usePalette, type Tone } from '@ui/theme';

const STATUS_LINES: Record<WatchStatus, { text: string; tone: Tone }> = {
  ended: { text: 'Not armed yet', tone: 'caution' },
  starting: { text: 'The watch is waiting for GPS', tone: 'caution' },
  armed: { text: 'Still watching the old circle', tone: 'safe' },
  stale: { text: 'The watch has no GPS', tone: 'caution' },
  alarm: { text: 'The drag alarm is on', tone: 'alarm' },
};

/** The state of the watch, for as long as a sheet replaces the header card. */
export function DraftStatus() {
  const palette = usePalette();
  const status = useServiceState(useServices().watch.store, ({ snapshot }) => snapshot?.status);
  const { text, tone } = STATUS_LINES[status ?? 'ended'];
  return (
    <Text
      variant="labelMedium"
      maxFontSizeMultiplier={MAX_TEXT_SCALE.pinned}
      style={{ color: getToneColors(palette, tone).foreground }}
    >
      {text}
    </Text>
  );
}
