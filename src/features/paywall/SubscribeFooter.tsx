import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { formatOffer } from '@core/premium/offer';
import { useServices, useServiceState } from '@state/servicesContext';
import { ActionButton } from '@ui/components/ActionButton';
import { Notice } from '@ui/components/Notice';
import { MAX_TEXT_SCALE } from '@ui/metrics';
import { usePalette } from '@ui/theme';

import { describeOutcome, STORE_DETAILS } from './paywallTexts';
import type { Checkout } from './useCheckout';
import { useOffer } from './useOffer';

function SubscribeButton({ checkout }: { checkout: Checkout }) {
  const palette = usePalette();
  const storeName = STORE_DETAILS[useServices().ports.billing.store].name;
  const { offer, isLoading, reloadOffer } = useOffer();
  if (!offer && !isLoading) {
    return (
      <Notice
        message={`Can’t get the price from ${storeName}.`}
        action={{ label: 'Try again', onPress: reloadOffer }}
      />
    );
  }
  return (
    <>
      <Text
        variant="bodyMedium"
        maxFontSizeMultiplier={MAX_TEXT_SCALE.pinned}
        style={[styles.price, { color: palette.textMuted }]}
      >
        {offer && <Text variant="titleMedium">{formatOffer(offer)}</Text>}
        {offer ? ', until you cancel' : 'Getting the price…'}
      </Text>
      <ActionButton
        variant="main"
        label="Subscribe"
        isBusy={checkout.runningOperation === 'purchase'}
        isDisabled={!offer || checkout.runningOperation === 'restore'}
        onPress={() => checkout.startOperation('purchase')}
      />
    </>
  );
}

export function SubscribeFooter({ checkout }: { checkout: Checkout }) {
  const { premium, ports } = useServices();
  const isAwaitingServer = useServiceState(premium.store, (state) => state.isAwaitingServer);
  const isUnconfirmed = isAwaitingServer && checkout.runningOperation === null;
  const outcome = isUnconfirmed ? 'unconfirmed' : checkout.outcome;
  const notice = outcome && describeOutcome(outcome, ports.billing.store);
  return (
    <>
      {notice && <Notice {...notice} />}
      {isUnconfirmed ? (
        <ActionButton
          variant="main"
          label="Check again"
          onPress={() => checkout.startOperation('restore')}
        />
      ) : (
        <SubscribeButton checkout={checkout} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  price: { textAlign: 'center' },
});
