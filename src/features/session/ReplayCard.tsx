import { useMemo } from 'react';
import { View } from 'react-native';

import type { Session } from '@core/session/session';
import {
  clampReplayTime,
  createReplayScene,
  getReplayFixes,
  getReplayFrame,
  getReplayStepMs,
} from '@core/session/sessionReplay';
import {
  hasUnalarmedMaximum,
  isDuringExcursion,
  listUnalarmedExcursions,
} from '@core/session/unalarmedExcursions';
import { Row } from '@ui/components/Row';
import { Section } from '@ui/components/Section';

import { DistanceScrubber } from './DistanceScrubber';
import { PlotLegend } from './PlotLegend';
import { ReplayChart } from './ReplayChart';
import { ReplayReadout } from './ReplayReadout';

interface ReplayCardProps {
  session: Session;
  timeMs: number;
  onTimeChange: (timeMs: number) => void;
}

/** The chart and the distance plot, both at `timeMs`. */
export function ReplayCard({ session, timeMs, onTimeChange }: ReplayCardProps) {
  const { summary } = session;
  const fixes = useMemo(() => getReplayFixes(session), [session]);
  const unalarmedExcursions = useMemo(
    () => listUnalarmedExcursions(session, fixes),
    [session, fixes],
  );
  const isUnalarmed = isDuringExcursion(unalarmedExcursions, timeMs);
  const frame = { ...getReplayFrame(session, fixes, timeMs), isUnalarmed };
  // The chart draws an outside boat in the alarm colour.
  const scene = createReplayScene(session, {
    ...frame,
    isOutside: frame.isOutside && !isUnalarmed,
  });
  const seekTime = (nextTimeMs: number) => onTimeChange(clampReplayTime(summary, nextTimeMs));
  const stepTime = (stepCount: number) => seekTime(timeMs + stepCount * getReplayStepMs(summary));
  return (
    <Section>
      <ReplayChart scene={scene} />
      <View>
        <ReplayReadout summary={summary} frame={frame} onStep={stepTime} />
        <DistanceScrubber
          session={session}
          fixes={fixes}
          frame={frame}
          onSeek={seekTime}
          onStep={stepTime}
        />
        <PlotLegend session={session} />
      </View>
      {(unalarmedExcursions.length > 0 || hasUnalarmedMaximum(session)) && (
        <Row
          icon="information-outline"
          title="Why no alarm outside the limit?"
          description="It was one stray position, a jump that Steady GPS smoothed out, or the drag alarm was switched off."
        />
      )}
    </Section>
  );
}
