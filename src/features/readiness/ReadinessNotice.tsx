import { router } from 'expo-router';

import { getChartProblems } from '@core/readiness/readinessLines';
import { Notice } from '@ui/components/Notice';

import { useHasDisplayedWatch } from '../watch/useDisplayedWatch';
import { useReadinessLines } from './useReadinessLines';

/** Names the first failing readiness line. Renders nothing when there is none. */
export function ReadinessNotice() {
  const isWatching = useHasDisplayedWatch();
  const [problem, ...otherProblems] = getChartProblems(useReadinessLines() ?? [], isWatching);
  if (!problem) return null;

  const suffix = otherProblems.length > 0 ? `, and ${otherProblems.length} more` : '';
  return (
    <Notice
      message={problem.summary + suffix}
      action={{ label: 'Check', onPress: () => router.navigate('/readiness') }}
    />
  );
}
