import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Session } from '@core/session/session';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, type SessionNotes } from '@core/session/sessionNotes';
import { useServices, useServiceState } from '@state/servicesContext';
import { ActionButton } from '@ui/components/ActionButton';
import { Notice } from '@ui/components/Notice';
import { navigateBack, Screen } from '@ui/components/Screen';
import { TextField } from '@ui/components/TextField';
import { SPACING } from '@ui/metrics';

import { SessionFallback } from './SessionFallback';
import { useSession } from './useSession';

/** Saves on each keystroke, so no way of leaving the screen loses text. */
function NotesForm({ session }: { session: Session }) {
  const { history, storageHealth } = useServices();
  const hasFailedWrites = useServiceState(storageHealth, (health) => health.hasFailedWrites);
  const [notes, setNotes] = useState(session.notes);

  function updateNotes(patch: Partial<SessionNotes>) {
    const nextNotes = { ...notes, ...patch };
    setNotes(nextNotes);
    void history.saveNotes(session.id, nextNotes);
  }

  return (
    <Screen
      title="Name and note"
      footer={<ActionButton variant="main" label="Done" onPress={navigateBack} />}
    >
      {hasFailedWrites && (
        <Notice message="Not saved yet. Free up space on this phone and leave the app open." />
      )}
      <TextField
        label="Name"
        placeholder="Where you anchored"
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        value={notes.name}
        onChangeText={(name) => updateNotes({ name })}
      />
      <TextField
        multiline
        label="Note"
        placeholder="Holding, shelter, anything for next time"
        maxLength={MAX_NOTE_LENGTH}
        value={notes.note}
        onChangeText={(note) => updateNotes({ note })}
        contentStyle={styles.note}
      />
    </Screen>
  );
}

export function SessionNotesScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { result, loadSession } = useSession(id, { isLive: false });
  if (result.status === 'ready') return <NotesForm session={result.session} />;
  return <SessionFallback sessionId={id} status={result.status} onRetry={loadSession} />;
}

const styles = StyleSheet.create({
  // The maximum keeps the cursor above the keyboard: longer text scrolls inside the field.
  note: { minHeight: 120, maxHeight: 180, paddingTop: SPACING.md, paddingBottom: SPACING.md },
});
