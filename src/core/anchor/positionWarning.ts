import type { Settings } from '../settings/settings';
import { formatDistance } from '../units/length';
import type { AnchorDraft } from './anchorDraft';

const TIMING_WARNINGS = {
  early: 'GPS stopped before the drop, so the pin may not be on the anchor.',
  current: null,
  late: 'GPS came after the drop, so the pin may not be on the anchor.',
};

/** Explains why the pin may not be where the anchor went down. Null when it can be trusted. */
export function getPositionWarning(
  { anchor, sourceFix }: AnchorDraft,
  { accuracyThresholdM, units }: Pick<Settings, 'accuracyThresholdM' | 'units'>,
): string | null {
  if (!anchor) return 'No GPS position yet. Wait for one, or type coordinates.';
  if (!sourceFix) return null;
  if (sourceFix.accuracyM > accuracyThresholdM) {
    return `GPS was poor, so the pin may be ${formatDistance(sourceFix.accuracyM, units)} out. Drag it to the anchor.`;
  }
  return TIMING_WARNINGS[sourceFix.timing];
}
