import { useCallback, useEffect, useState } from 'react';

import type { PurchaseOutcome } from '@core/premium/outcome';
import { useServices } from '@state/servicesContext';

type Operation = 'purchase' | 'restore';

type CheckoutState =
  | { step: 'idle'; outcome: PurchaseOutcome | null }
  | { step: 'sign_in' | 'store'; operation: Operation };

const INITIAL_STATE: CheckoutState = { step: 'idle', outcome: null };

export type Checkout = ReturnType<typeof useCheckout>;

/** Runs a purchase or a restore, after a sign-in if the user has no account on this phone. */
export function useCheckout() {
  const { account, premium } = useServices();
  const [state, setState] = useState(INITIAL_STATE);

  const runOperation = useCallback(
    async (operation: Operation) => {
      setState({ step: 'store', operation });
      setState({ step: 'idle', outcome: await premium[operation]() });
    },
    [premium],
  );

  useEffect(() => {
    if (state.step !== 'sign_in') return;
    return account.store.subscribe(({ user }, previous) => {
      if (user && !previous.user) void runOperation(state.operation);
    });
  }, [account, state, runOperation]);

  function startOperation(operation: Operation) {
    if (account.store.getState().user) void runOperation(operation);
    else setState({ step: 'sign_in', operation });
  }

  return {
    isSigningIn: state.step === 'sign_in',
    runningOperation: state.step === 'store' ? state.operation : null,
    outcome: state.step === 'idle' ? state.outcome : null,
    startOperation,
    cancelSignIn: () => setState(INITIAL_STATE),
  };
}
