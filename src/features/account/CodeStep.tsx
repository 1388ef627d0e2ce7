import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatDuration } from '@core/units/time';
import { SIGN_IN_CODE_LIFETIME_MS } from '@core/wire/account';
import { useServices } from '@state/servicesContext';
import { ActionButton } from '@ui/components/ActionButton';
import { CodeField } from '@ui/components/CodeField';
import { Column } from '@ui/components/Column';
import { Notice } from '@ui/components/Notice';

import { useRequest } from './useRequest';

interface CodeStepProps {
  email: string;
  onChangeAddress: () => void;
}

export function CodeStep({ email, onChangeAddress }: CodeStepProps) {
  const { account } = useServices();
  const [code, setCode] = useState('');
  const [isResent, setIsResent] = useState(false);
  const { isBusy, inputError, requestError, runRequest, clearError } = useRequest();

  function signIn() {
    void runRequest(() => account.signIn(email, code));
  }

  function resendCode() {
    void runRequest(async () => {
      setIsResent(false);
      await account.requestCode(email);
      setCode('');
      setIsResent(true);
    });
  }

  return (
    <Column>
      <Text variant="bodyLarge">
        Enter the six digits sent to {email}. They work for{' '}
        {formatDuration(SIGN_IN_CODE_LIFETIME_MS)}.
      </Text>
      <CodeField
        autoFocus
        label="Sign-in code"
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="done"
        value={code}
        errorMessage={inputError}
        onChange={clearError}
        onChangeText={setCode}
        onSubmitEditing={signIn}
      />
      {requestError && <Notice message={requestError} />}
      <ActionButton variant="main" label="Sign in" isBusy={isBusy} onPress={signIn} />
      {isResent && (
        <Notice tone="safe" message="A new code is on its way. The old one no longer works." />
      )}
      <View style={styles.alternatives}>
        <ActionButton variant="text" label="Send a new code" onPress={resendCode} />
        <ActionButton variant="text" label="Change address" onPress={onChangeAddress} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  alternatives: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
