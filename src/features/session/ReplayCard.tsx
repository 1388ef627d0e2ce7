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
  const frame = getReplayFrame(session, fixes, timeMs);
  const seekTime = (nextTimeMs: number) => onTimeChange(clampReplayTime(summary, nextTimeMs));
  const stepTime = (stepCount: number) => seekTime(timeMs + stepCount * getReplayStepMs(summary));
  return (
    <Section>
      <ReplayChart scene={createReplayScene(session, frame)} />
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
    </Section>
  );
}
