import { memo } from 'react';

import { getSwingCircle } from '@core/anchor/swingCircle';
import type { SessionSummary } from '@core/session/sessionSummary';
import { formatPosition } from '@core/units/angle';
import { formatRadius, getLengthUnit } from '@core/units/length';
import { createLengthInput, formatLengthInput } from '@core/units/lengthInput';
import { formatDate } from '@core/units/time';
import { useSettings } from '@state/servicesContext';
import { Row } from '@ui/components/Row';
import { Section } from '@ui/components/Section';

/** The setup as it was last adjusted. */
export const AnchorageSection = memo(function AnchorageSection({
  summary,
}: {
  summary: SessionSummary;
}) {
  const { units } = useSettings();
  const { anchor, depthM, rodeM, scopePreset, manualRadiusM } = summary.setup;
  const { radiusM, bufferM, limitM } = getSwingCircle(summary.setup);
  const formatLength = (lengthM: number) => formatRadius(lengthM, units);
  const depth = `${formatLengthInput(createLengthInput(depthM), units)} ${getLengthUnit(units)}`;
  const scope = scopePreset === null ? '' : `, scope ${scopePreset}:1`;
  const radiusLabel = manualRadiusM === null ? 'Swing radius' : 'Manual radius';
  return (
    <Section title="Anchorage">
      <Row
        icon="anchor"
        title={formatPosition(anchor)}
        description={formatDate(summary.startedAt)}
      />
      <Row
        icon="link-variant"
        title={`${formatLength(rodeM)} of rode`}
        description={`Depth ${depth}${scope}`}
      />
      <Row
        icon="radius-outline"
        title={`Limit ${formatLength(limitM)}`}
        description={`${radiusLabel} ${formatLength(radiusM)}, buffer ${formatLength(bufferM)}`}
      />
    </Section>
  );
});
