import { router } from 'expo-router';
import { useState } from 'react';

import { useIsSessionRunning } from '@features/history/useIsSessionRunning';
import { useServices } from '@state/servicesContext';
import { ActionButton } from '@ui/components/ActionButton';
import { ConfirmDialog } from '@ui/components/ConfirmDialog';
import { Notice } from '@ui/components/Notice';

/** Renders nothing for the running session. */
export function DeleteSessionButton({ sessionId }: { sessionId: string }) {
  const { history } = useServices();
  const [status, setStatus] = useState<'idle' | 'confirming' | 'deleting' | 'failed'>('idle');
  if (useIsSessionRunning(sessionId)) return null;

  async function deleteSession() {
    setStatus('deleting');
    if (await history.deleteSession(sessionId)) router.dismissTo('/history');
    else setStatus('failed');
  }

  return (
    <>
      {status === 'failed' && <Notice message="The session couldn’t be deleted. Try again." />}
      <ActionButton
        variant="destructive"
        icon="delete-outline"
        label="Delete session"
        isBusy={status === 'deleting'}
        onPress={() => setStatus('confirming')}
      />
      {status === 'confirming' && (
        <ConfirmDialog
          isDestructive
          title="Delete this session?"
          message="Its track, alarms and note are removed for good, and any link you shared stops working."
          confirmLabel="Delete"
          onConfirm={() => void deleteSession()}
          onCancel={() => setStatus('idle')}
        />
      )}
    </>
  );
}
