import { View } from 'react-native';
import { Text } from 'react-native-paper';

import type { RollCallReport } from '@core/wire/rollCall';
import { useServices, useServiceState } from '@state/servicesContext';
import { Column } from '@ui/components/Column';
import { Notice } from '@ui/components/Notice';
import { Row } from '@ui/components/Row';
import { Section } from '@ui/components/Section';
import { getToneColors, usePalette, type Tone } from '@ui/theme';

import { RequestButton } from '../account/RequestButton';
import { ROLL_CALL_STATUSES } from './memberText';

function getResultTone({ members }: RollCallReport): Tone {
  if (members.some(({ outcome }) => outcome === 'waiting')) return 'neutral';
  return members.every(({ outcome }) => outcome === 'answered') ? 'safe' : 'caution';
}

function RollCallResult({ rollCall }: { rollCall: RollCallReport }) {
  const { members } = useServices();
  const palette = usePalette();
  const answeredCount = rollCall.members.filter(({ outcome }) => outcome === 'answered').length;
  return (
    <Section title="Roll call">
      <Column isPadded>
        <Notice
          tone={getResultTone(rollCall)}
          message={`${answeredCount} of ${rollCall.members.length} answered`}
          action={{ label: 'Done', onPress: () => members.dismissRollCall() }}
        />
      </Column>
      {rollCall.members.map(({ id, name, outcome }) => {
        const { label, icon, tone } = ROLL_CALL_STATUSES[outcome];
        const iconColor = getToneColors(palette, tone).foreground;
        return (
          <View key={id} accessible testID="roll-call-member">
            <Row icon={icon} iconColor={iconColor} title={name} description={label} />
          </View>
        );
      })}
    </Section>
  );
}

/** Renders nothing until there is another phone to ring. */
export function RollCallSection() {
  const services = useServices();
  const { members, rollCall } = useServiceState(services.members.store, (state) => state);
  if (members.length < 2) return null;
  if (rollCall) return <RollCallResult rollCall={rollCall} />;
  return (
    <Section title="Roll call">
      <Column isPadded>
        <Text variant="bodyLarge">
          Before turning in, ring every crew phone with a test alarm and see who answers.
        </Text>
        <RequestButton
          icon="bell-ring-outline"
          label="Start roll call"
          sendRequest={() => services.members.startRollCall()}
        />
      </Column>
    </Section>
  );
}
