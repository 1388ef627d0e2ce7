import { useState } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { Member } from '@core/wire/member';
import { useServices, useServiceState } from '@state/servicesContext';
import { Column } from '@ui/components/Column';
import { ConfirmDialog } from '@ui/components/ConfirmDialog';
import { Notice } from '@ui/components/Notice';
import { RoundButton } from '@ui/components/RoundButton';
import { Row } from '@ui/components/Row';
import { getToneColors, usePalette } from '@ui/theme';

import { useRequest } from '../account/useRequest';
import { describeMember } from './memberText';

export function MemberRow({ member }: { member: Member }) {
  const { boat, members } = useServices();
  const palette = usePalette();
  const { deviceId, isOwner } = useServiceState(boat.store, (state) => state);
  const isStale = useServiceState(members.store, (state) => state.status === 'failed');
  const { isBusy, requestError, runRequest } = useRequest();
  const [isConfirming, setIsConfirming] = useState(false);
  const isThisPhone = member.id === deviceId;
  const status = describeMember(member, { isThisPhone, isStale });

  function removeMember() {
    setIsConfirming(false);
    void runRequest(() => members.removeMember(member.id));
  }

  const removeButton = isBusy ? (
    <ActivityIndicator aria-label={`Removing ${member.name}`} />
  ) : (
    <RoundButton
      isPlain
      icon="account-remove-outline"
      label={`Remove ${member.name}`}
      onPress={() => setIsConfirming(true)}
    />
  );

  return (
    <View testID="crew-member">
      <Row
        icon={status.icon}
        iconColor={getToneColors(palette, status.tone).foreground}
        title={isThisPhone ? `${member.name} (this phone)` : member.name}
        description={status.label}
        trailing={isOwner && !isThisPhone && removeButton}
      />
      {requestError && (
        <Column isPadded>
          <Notice message={requestError} />
        </Column>
      )}
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={`Remove ${member.name}?`}
          message={
            member.role === 'primary'
              ? 'That phone is the primary, so the crew will have no watch to follow. The join code changes too.'
              : 'That phone will no longer ring for this boat. The join code changes too.'
          }
          confirmLabel="Remove"
          onConfirm={removeMember}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}
