import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import type { Session } from '@core/session/session';
import { formatDate } from '@core/units/time';
import { RoundButton } from '@ui/components/RoundButton';
import { Row } from '@ui/components/Row';
import { Screen } from '@ui/components/Screen';
import { Section } from '@ui/components/Section';
import { SPACING } from '@ui/metrics';

import { AnchorageSection } from './AnchorageSection';
import { DeleteSessionButton } from './DeleteSessionButton';
import { ExportGpxButton } from './ExportGpxButton';
import { LogSection } from './LogSection';
import { ReplayCard } from './ReplayCard';
import { SessionFallback } from './SessionFallback';
import { SessionFigures } from './SessionFigures';
import { SessionNotices } from './SessionNotices';
import { useSession } from './useSession';

function SessionDetail({ session }: { session: Session }) {
  const { id, notes, summary } = session;
  const scrollRef = useRef<ScrollView>(null);
  const replayOffset = useRef(0);
  // Null follows the end of the session, which advances while its watch runs.
  const [selectedTimeMs, setSelectedTimeMs] = useState<number | null>(null);

  const showTime = useCallback((timeMs: number) => {
    setSelectedTimeMs(timeMs);
    scrollRef.current?.scrollTo({ y: replayOffset.current });
  }, []);

  return (
    <Screen
      title={notes.name || formatDate(summary.startedAt)}
      isScrollable={false}
      headerActions={
        <RoundButton
          isPlain
          icon="pencil-outline"
          label="Edit name and note"
          onPress={() => router.navigate(`/session/${id}/notes`)}
        />
      }
    >
      <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        <SessionFigures summary={summary} />
        <SessionNotices session={session} />
        <View onLayout={({ nativeEvent }) => (replayOffset.current = nativeEvent.layout.y)}>
          <ReplayCard
            session={session}
            timeMs={selectedTimeMs ?? summary.recordedUntil}
            onTimeChange={setSelectedTimeMs}
          />
        </View>
        {notes.note !== '' && (
          <Section title="Note">
            <Row title={notes.note} />
          </Section>
        )}
        <LogSection session={session} onSelectTime={showTime} />
        <AnchorageSection summary={summary} />
        <ExportGpxButton session={session} />
        <DeleteSessionButton sessionId={id} />
      </ScrollView>
    </Screen>
  );
}

export function SessionScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { result, loadSession } = useSession(id, { isLive: true });
  if (result.status === 'ready') return <SessionDetail session={result.session} />;
  return <SessionFallback sessionId={id} status={result.status} onRetry={loadSession} />;
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: 0 },
});
