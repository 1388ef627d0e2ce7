import { Text } from 'react-native-paper';

import { useServices, useServiceState } from '@state/servicesContext';
import { Column } from '@ui/components/Column';
import { Screen } from '@ui/components/Screen';
import { usePalette } from '@ui/theme';

import { AccountDetails } from './AccountDetails';
import { SignInForm } from './SignInForm';

export function AccountScreen() {
  const palette = usePalette();
  const user = useServiceState(useServices().account.store, (state) => state.user);
  return (
    <Screen title="Account">
      {user ? (
        <AccountDetails user={user} />
      ) : (
        <>
          <Column>
            <Text role="heading" variant="headlineSmall">
              Sign in by e-mail
            </Text>
            <SignInForm />
          </Column>
          <Text variant="bodyMedium" style={{ color: palette.textMuted }}>
            Only Premium needs an account. Keeping watch and joining a boat work without one.
          </Text>
        </>
      )}
    </Screen>
  );
}
