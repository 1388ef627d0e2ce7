import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Text } from 'react-native-paper';

import { nameSchema } from '@core/wire/fields';
import { useServices, useServiceState } from '@state/servicesContext';
import { ActionButton } from '@ui/components/ActionButton';
import { CodeField } from '@ui/components/CodeField';
import { Column } from '@ui/components/Column';
import { Notice } from '@ui/components/Notice';
import { Screen } from '@ui/components/Screen';
import { TextField } from '@ui/components/TextField';
import { usePalette } from '@ui/theme';

import { useRequest } from '../account/useRequest';

function JoinConsequences() {
  const services = useServices();
  const { boat, role } = useServiceState(services.boat.store, (state) => state);
  const hasLocalWatch = useServiceState(services.watch.store, ({ state }) => state !== null);
  return (
    <Column>
      {boat && role === 'secondary' && (
        <Notice
          message={`Joining another boat takes this phone out of the crew of ${boat.name}.`}
        />
      )}
      {boat && role !== 'secondary' && (
        <Notice
          tone="neutral"
          message={`The Crew tab will show that boat instead of ${boat.name} until you leave it.`}
        />
      )}
      {hasLocalWatch && (
        <Notice tone="neutral" message="This phone’s own watch keeps running until you stop it." />
      )}
      <Text variant="bodyMedium" style={{ color: usePalette().textMuted }}>
        The code is under Crew on the skipper’s phone. Joining is free and needs no account. The
        crew see this phone’s name, its battery and whether it can ring, but never its position.
      </Text>
    </Column>
  );
}

function JoinForm({ initialCode }: { initialCode: string }) {
  const { boat, ports } = useServices();
  const [code, setCode] = useState(initialCode);
  const [deviceName, setDeviceName] = useState(ports.device.name);
  const [nameError, setNameError] = useState<string>();
  const { isBusy, inputError, requestError, runRequest, clearError } = useRequest();

  function joinBoat() {
    const { error } = nameSchema.safeParse(deviceName);
    setNameError(error?.issues[0]?.message);
    if (error) return;
    void runRequest(async () => {
      await boat.joinBoat(code, deviceName);
      router.dismissTo('/');
    });
  }

  return (
    <Screen
      title="Join a boat"
      footer={
        <>
          {requestError && <Notice message={requestError} />}
          <ActionButton variant="main" label="Join" isBusy={isBusy} onPress={joinBoat} />
        </>
      }
    >
      <Column>
        <CodeField
          autoFocus={!initialCode}
          label="Join code"
          autoCapitalize="characters"
          autoComplete="off"
          enterKeyHint="done"
          value={code}
          errorMessage={inputError}
          onChange={clearError}
          onChangeText={setCode}
        />
        <TextField
          selectTextOnFocus
          label="Name for this phone"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="go"
          value={deviceName}
          errorMessage={nameError}
          onChange={() => setNameError(undefined)}
          onChangeText={setDeviceName}
          onSubmitEditing={joinBoat}
        />
      </Column>
      <JoinConsequences />
    </Screen>
  );
}

export function JoinScreen() {
  const { code } = useLocalSearchParams();
  const initialCode = typeof code === 'string' ? code : '';
  // The key refills the form when a link arrives while the screen is open.
  return <JoinForm key={initialCode} initialCode={initialCode} />;
}
