import { Text } from 'react-native-paper';

import { useServices } from '@state/servicesContext';
import { ActionButton } from '@ui/components/ActionButton';
import { Column } from '@ui/components/Column';
import { Notice } from '@ui/components/Notice';
import { TextField } from '@ui/components/TextField';

import { useRequest } from './useRequest';

interface EmailStepProps {
  email: string;
  onChangeEmail: (email: string) => void;
  onCodeSent: () => void;
}

export function EmailStep({ email, onChangeEmail, onCodeSent }: EmailStepProps) {
  const { account } = useServices();
  const { isBusy, inputError, requestError, runRequest, clearError } = useRequest();

  function sendCode() {
    void runRequest(() => account.requestCode(email).then(onCodeSent));
  }

  return (
    <Column>
      <Text variant="bodyLarge">We’ll e-mail you a code. There is no password.</Text>
      <TextField
        label="E-mail address"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        readOnly={isBusy}
        value={email}
        errorMessage={inputError}
        onChange={clearError}
        onChangeText={onChangeEmail}
        onSubmitEditing={sendCode}
      />
      {requestError && <Notice message={requestError} />}
      <ActionButton variant="main" label="Send code" isBusy={isBusy} onPress={sendCode} />
    </Column>
  );
}
