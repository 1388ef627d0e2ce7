import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Size } from '@core/chart/camera';
import { createCursorShapes, createPlotScale, createPlotShapes } from '@core/session/distancePlot';
import type { Session } from '@core/session/session';
import type { ReplayFix } from '@core/session/sessionReplay';
import { getSessionDurationMs } from '@core/session/sessionSummary';
import { formatSessionTime } from '@core/session/sessionText';
import { ShapeLayer } from '@features/chart/ShapeLayer';
import { useLayoutSize } from '@features/chart/useLayoutSize';
import { useSettings } from '@state/servicesContext';
import { usePalette } from '@ui/theme';

import { describeFrame, type DisplayedFrame } from './describeFrame';

const PLOT_HEIGHT = 124;
/** A drag scrubs once it has moved this far sideways. */
const SCRUB_ACTIVATION_OFFSET = 6;
/** A drag that first moves this far vertically scrolls the screen instead. */
const SCRUB_FAILURE_OFFSET = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface DistanceScrubberProps {
  session: Session;
  fixes: ReplayFix[];
  frame: DisplayedFrame;
  onSeek: (timeMs: number) => void;
  onStep: (stepCount: number) => void;
}

function DistancePlot({
  session,
  fixes,
  frame,
  onSeek,
  size,
}: DistanceScrubberProps & { size: Size }) {
  const palette = usePalette();
  const scale = useMemo(() => createPlotScale(session, size), [session, size]);
  const shapes = useMemo(
    () => createPlotShapes(session, fixes, scale, palette),
    [session, fixes, scale, palette],
  );
  const seekToTouch = ({ x }: { x: number }) => onSeek(scale.getTimeMs(x));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SCRUB_ACTIVATION_OFFSET, SCRUB_ACTIVATION_OFFSET])
    .failOffsetY([-SCRUB_FAILURE_OFFSET, SCRUB_FAILURE_OFFSET])
    .onUpdate(seekToTouch);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(SCRUB_ACTIVATION_OFFSET).onStart(seekToTouch);
  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <ShapeLayer shapes={shapes} />
        <ShapeLayer shapes={createCursorShapes(frame, scale, palette)} />
      </View>
    </GestureDetector>
  );
}

/** Distance against time. The plot is also the slider that selects the time. */
export function DistanceScrubber(props: DistanceScrubberProps) {
  const { session, frame, onStep } = props;
  const { summary } = session;
  const { size, handleLayout } = useLayoutSize();
  const { reading, detail } = describeFrame(frame, useSettings().units);
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Distance from the anchor over time"
      aria-valuemin={0}
      aria-valuemax={Math.ceil(getSessionDurationMs(summary) / 1000)}
      aria-valuenow={Math.ceil((frame.timeMs - summary.startedAt) / 1000)}
      aria-valuetext={`${formatSessionTime(summary, frame.timeMs)}, ${reading}, ${detail}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      onLayout={handleLayout}
      style={styles.plot}
    >
      {size && <DistancePlot {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT },
});
