import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import type { AnchorSetup } from '@core/anchor/anchorSetup';
import { nameSchema } from '@core/wire/fields';
import { usePremiumGate } from '@features/paywall/usePremiumGate';
import { useServices, useServiceState } from '@state/servicesContext';
import { ActionButton } from '@ui/components/ActionButton';
import { Screen } from '@ui/components/Screen';
import { TextField } from '@ui/components/TextField';

import { LinkList } from './LinkList';
import { MessagePreview } from './MessagePreview';
import { ShareNotice, useCanLinkFollowWatch } from './ShareNotice';
import { useShareEntries } from './useShareEntries';

function IdleShareScreen() {
  return (
    <Screen
      title="Share"
      footer={
        <ActionButton
          variant="main"
          label="Go to the chart"
          onPress={() => router.dismissTo('/')}
        />
      }
    >
      <ShareNotice />
      <LinkList />
    </Screen>
  );
}

/** `isNameRequired` is true until the first share has named the boat. */
function useBoatName() {
  const { account, share } = useServices();
  const savedName = useServiceState(account.store, ({ boat }) => boat?.name);
  const queuedName = useServiceState(share.list.store, ({ firstShare }) => firstShare?.boatName);
  const draftName = useServiceState(share.store, (state) => state.draftBoatName);
  const confirmedName = savedName ?? queuedName;
  return { boatName: confirmedName ?? draftName, isNameRequired: confirmedName === undefined };
}

function WatchShareScreen({ setup }: { setup: AnchorSetup }) {
  const { share } = useServices();
  const { requestPremium } = usePremiumGate();
  const isAwaitingLink = useServiceState(share.store, ({ awaitedLink }) => awaitedLink !== null);
  const canLinkFollowWatch = useCanLinkFollowWatch();
  const hasLinks = useShareEntries().some(({ status }) => status === 'active');
  const { boatName, isNameRequired } = useBoatName();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const nameError = nameSchema.safeParse(boatName).error?.issues[0]?.message;

  function shareLink() {
    setIsSubmitted(true);
    if (nameError) return;
    Keyboard.dismiss();
    requestPremium(() => share.createLink(boatName));
  }

  return (
    <Screen
      title="Share"
      footer={
        <ActionButton
          variant="main"
          icon="share-variant"
          label={hasLinks ? 'Share a new link' : 'Share a link'}
          isBusy={isAwaitingLink}
          isDisabled={!canLinkFollowWatch}
          onPress={shareLink}
        />
      }
    >
      <ShareNotice />
      {isNameRequired && (
        <TextField
          label="Boat name"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          value={boatName}
          errorMessage={isSubmitted ? nameError : undefined}
          onChangeText={(name) => share.setDraftBoatName(name)}
        />
      )}
      <MessagePreview
        boatName={boatName}
        setup={setup}
        onSendPosition={() => requestPremium(() => void share.sendPosition(boatName))}
      />
      <LinkList />
    </Screen>
  );
}

export function ShareScreen() {
  const { share, watch } = useServices();
  const setup = useServiceState(watch.store, ({ state }) => state?.setup);
  useEffect(() => () => share.clearError(), [share]);
  return setup ? <WatchShareScreen setup={setup} /> : <IdleShareScreen />;
}
