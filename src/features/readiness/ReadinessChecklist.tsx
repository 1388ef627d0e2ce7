import {
  getFailingLines,
  getPassingLines,
  type ReadinessLine,
} from '@core/readiness/readinessLines';
import { Section } from '@ui/components/Section';

import { ReadinessLineRow } from './ReadinessLineRow';
import { ReadinessSummary } from './ReadinessSummary';
import { TestAlarmPanel } from './TestAlarmPanel';

function LineSection({ lines }: { lines: ReadinessLine[] }) {
  if (lines.length === 0) return null;
  return (
    <Section>
      {lines.map((line) => (
        <ReadinessLineRow key={line.id} line={line} />
      ))}
    </Section>
  );
}

/** Puts whatever needs a tap first, so that it is in view on a small phone. */
export function ReadinessChecklist({ lines }: { lines: ReadinessLine[] }) {
  return (
    <>
      <ReadinessSummary lines={lines} />
      <LineSection lines={getFailingLines(lines)} />
      <Section>
        <TestAlarmPanel />
      </Section>
      <LineSection lines={getPassingLines(lines)} />
    </>
  );
}
