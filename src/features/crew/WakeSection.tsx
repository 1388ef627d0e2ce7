import { describeFailedCheck } from '@core/readiness/checkProblems';
import type { DeviceCheck } from '@core/readiness/deviceChecks';
import { useServices, useServiceState } from '@state/servicesContext';
import { ActionButton } from '@ui/components/ActionButton';
import { Column } from '@ui/components/Column';
import { Notice } from '@ui/components/Notice';
import { Row } from '@ui/components/Row';
import { Section } from '@ui/components/Section';
import { SwitchRow } from '@ui/components/SwitchRow';
import { getToneColors, usePalette } from '@ui/theme';

import { useFollowStatus } from './followHooks';

function BlockingCheckPanel({ check }: { check: DeviceCheck }) {
  const { readiness } = useServices();
  const { summary, explanation, action } = describeFailedCheck(check);
  return (
    <Column isPadded>
      <Notice message={`${summary}. ${explanation}`} />
      {action && (
        <ActionButton
          variant="main"
          label={action.label}
          onPress={() => void readiness.resolveCheck(check)}
        />
      )}
    </Column>
  );
}

/** Whether this crew phone can be woken, with the ways to change that. */
export function WakeSection({ boatName }: { boatName: string }) {
  const { crew } = useServices();
  const { icon, tone, title, body } = useFollowStatus(boatName);
  const iconColor = getToneColors(usePalette(), tone).foreground;
  const { blockingCheck, isOffWatch, snapshot } = useServiceState(crew.store, (state) => state);
  return (
    <Section title="This phone">
      <Row icon={icon} iconColor={iconColor} title={title} description={body} />
      {blockingCheck && <BlockingCheckPanel check={blockingCheck} />}
      {(snapshot || isOffWatch) && (
        <SwitchRow
          title="On watch"
          description="Switches back on whenever you open the app."
          isOn={!isOffWatch}
          onChange={(isOn) => (isOn ? crew.goOnWatch() : crew.goOffWatch())}
        />
      )}
    </Section>
  );
}
