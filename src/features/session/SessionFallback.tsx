import { router } from 'expo-router';

import { LoadingState } from '@features/history/LoadingState';
import { ActionButton } from '@ui/components/ActionButton';
import { EmptyState } from '@ui/components/EmptyState';
import { Screen } from '@ui/components/Screen';

import { DeleteSessionButton } from './DeleteSessionButton';
import type { SessionResult } from './useSession';

interface SessionFallbackProps {
  sessionId: string;
  status: Exclude<SessionResult['status'], 'ready'>;
  onRetry: () => void;
}

/** The screen for a session that is loading, deleted or unreadable. */
export function SessionFallback({ sessionId, status, onRetry }: SessionFallbackProps) {
  return (
    <Screen title="Session">
      {status === 'loading' && <LoadingState label="Loading session" />}
      {status === 'missing' && (
        <EmptyState
          icon="history"
          title="Session not found"
          message="It has been deleted, or was recorded on another phone."
        >
          <ActionButton
            variant="main"
            label="Go to History"
            onPress={() => router.dismissTo('/history')}
          />
        </EmptyState>
      )}
      {status === 'failed' && (
        <EmptyState
          icon="database-alert-outline"
          title="This session can’t be read"
          message="Its record is damaged, or this phone’s storage didn’t answer."
        >
          <ActionButton variant="main" label="Try again" onPress={onRetry} />
          <DeleteSessionButton sessionId={sessionId} />
        </EmptyState>
      )}
    </Screen>
  );
}
