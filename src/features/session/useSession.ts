import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import type { Session } from '@core/session/session';
import { useServices, useServiceState } from '@state/servicesContext';

export type SessionResult =
  { status: 'ready'; session: Session } | { status: 'loading' | 'missing' | 'failed' };

/** Reads a session whenever the screen becomes visible, and with `isLive` on each change too. */
export function useSession(sessionId: string, { isLive }: { isLive: boolean }) {
  const { history, inputs } = useServices();
  const isForeground = useServiceState(inputs.store, (state) => state.isForeground);
  const [result, setResult] = useState<SessionResult>({ status: 'loading' });
  const latestRequestId = useRef(0);

  const loadSession = useCallback(async () => {
    const requestId = ++latestRequestId.current;
    const nextResult = await history.readSession(sessionId).then(
      (session): SessionResult => (session ? { status: 'ready', session } : { status: 'missing' }),
      (): SessionResult => ({ status: 'failed' }),
    );
    if (requestId === latestRequestId.current) setResult(nextResult);
  }, [history, sessionId]);

  useFocusEffect(
    useCallback(() => {
      if (!isForeground) return undefined;
      void loadSession();
      return history.subscribeToChanges((changedId) => {
        if (isLive && changedId === sessionId) void loadSession();
      });
    }, [history, sessionId, isLive, isForeground, loadSession]),
  );

  return { result, loadSession };
}
