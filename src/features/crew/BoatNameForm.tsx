import { useState } from 'react';

import { useServices } from '@state/servicesContext';
import { ActionButton } from '@ui/components/ActionButton';
import { Column } from '@ui/components/Column';
import { Notice } from '@ui/components/Notice';
import { TextField } from '@ui/components/TextField';

import { useRequest } from '../account/useRequest';

interface BoatNameFormProps {
  initialName: string;
  submitLabel: string;
  onClose: () => void;
}

/** Creates the account's boat, or renames it. */
export function BoatNameForm({ initialName, submitLabel, onClose }: BoatNameFormProps) {
  const { boat } = useServices();
  const [name, setName] = useState(initialName);
  const { isBusy, inputError, requestError, runRequest, clearError } = useRequest();

  function saveBoat() {
    void runRequest(() => boat.saveBoat({ name }).then(onClose));
  }

  return (
    <Column isPadded>
      <TextField
        autoFocus
        label="Boat name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        value={name}
        errorMessage={inputError}
        onChange={clearError}
        onChangeText={setName}
        onSubmitEditing={saveBoat}
      />
      {requestError && <Notice message={requestError} />}
      <ActionButton variant="main" label={submitLabel} isBusy={isBusy} onPress={saveBoat} />
      <ActionButton variant="text" label="Cancel" onPress={onClose} />
    </Column>
  );
}
