import { ActivityIndicator } from 'react-native-paper';

import { getFailingLines, type ReadinessLine } from '@core/readiness/readinessLines';
import { Screen } from '@ui/components/Screen';
import { Section } from '@ui/components/Section';

import { LimitationsSection } from './LimitationsSection';
import { ReadinessLineRow } from './ReadinessLineRow';
import { ReadinessSummary } from './ReadinessSummary';
import { TestAlarmPanel } from './TestAlarmPanel';
import { useReadinessLines } from './useReadinessLines';

function Checklist({ lines }: { lines: ReadinessLine[] }) {
  const passingLines = lines.filter((line) => line.problem === null);
  return (
    <>
      <ReadinessSummary lines={lines} />
      <Section>
        {[...getFailingLines(lines), ...passingLines].map((line) => (
          <ReadinessLineRow key={line.id} line={line} />
        ))}
      </Section>
    </>
  );
}

export function ReadinessScreen() {
  const lines = useReadinessLines();
  return (
    <Screen title="Ready for the night?">
      {lines ? <Checklist lines={lines} /> : <ActivityIndicator aria-label="Checking the phone" />}
      <Section>
        <TestAlarmPanel />
      </Section>
      <LimitationsSection />
    </Screen>
  );
}
