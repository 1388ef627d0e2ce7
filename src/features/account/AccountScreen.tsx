import { useServices, useServiceState } from '@state/servicesContext';
import { Screen } from '@ui/components/Screen';

import { AccountDetails } from './AccountDetails';
import { SignInForm } from './SignInForm';

export function AccountScreen() {
  const user = useServiceState(useServices().account.store, (state) => state.user);
  return (
    <Screen title={user ? 'Account' : 'Sign in'}>
      {user ? (
        <AccountDetails user={user} />
      ) : (
        <SignInForm footnote="Only Premium needs an account. Keeping watch and joining a boat work without one." />
      )}
    </Screen>
  );
}
