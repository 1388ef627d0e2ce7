import { Text } from 'react-native-paper';

import {
  getFailingLines,
  isArmingBlocked,
  type ReadinessLine,
} from '@core/readiness/readinessLines';
import { LiveRegion } from '@ui/components/LiveRegion';

function describeReadiness(lines: ReadinessLine[]): string {
  if (isArmingBlocked(lines)) {
    return 'Not yet. The watch cannot be armed until precise location is always allowed.';
  }
  const failingLines = getFailingLines(lines);
  if (failingLines.length === 0) return 'Yes. This phone is ready to wake you.';
  const failingCount = failingLines.filter(({ id }) => id !== 'steadyGps').length;
  if (failingCount === 0) return 'This phone is ready, but it may wake you for nothing.';
  const subject = failingCount === 1 ? 'One thing' : `${failingCount} things`;
  return `${subject} could keep this phone from waking you.`;
}

export function ReadinessSummary({ lines }: { lines: ReadinessLine[] }) {
  const summary = describeReadiness(lines);
  return (
    <LiveRegion announcement={summary}>
      <Text variant="bodyLarge">{summary}</Text>
    </LiveRegion>
  );
}
