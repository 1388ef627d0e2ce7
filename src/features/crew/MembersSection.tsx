import { ActivityIndicator } from 'react-native-paper';

import { useServices, useServiceState } from '@state/servicesContext';
import { Column } from '@ui/components/Column';
import { Notice } from '@ui/components/Notice';
import { Row } from '@ui/components/Row';
import { Section } from '@ui/components/Section';

import { MemberRow } from './MemberRow';

export function MembersSection() {
  const services = useServices();
  const { status, members } = useServiceState(services.members.store, (state) => state);
  return (
    <Section title="Phones">
      {status === 'loading' && (
        <Column isPadded>
          <ActivityIndicator aria-label="Loading the crew" />
        </Column>
      )}
      {status === 'failed' && (
        <Column isPadded>
          <Notice
            icon="cloud-off-outline"
            message="The server can’t be reached, so this list may be out of date."
            action={{ label: 'Try again', onPress: () => void services.members.refreshMembers() }}
          />
        </Column>
      )}
      {members.map((member) => (
        <MemberRow key={member.id} member={member} />
      ))}
      {status === 'ready' && members.length === 1 && (
        <Row
          icon="account-plus-outline"
          title="No other phones yet"
          description="They appear here as they join."
        />
      )}
    </Section>
  );
}
