import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { SessionSummary } from '@core/session/sessionSummary';
import { formatSessionTime } from '@core/session/sessionText';
import { useSettings } from '@state/servicesContext';
import { RoundButton } from '@ui/components/RoundButton';
import { SPACING } from '@ui/metrics';
import { usePalette } from '@ui/theme';

import { describeFrame, type DisplayedFrame } from './describeFrame';

interface ReplayReadoutProps {
  summary: SessionSummary;
  frame: DisplayedFrame;
  onStep: (stepCount: number) => void;
}

export function ReplayReadout({ summary, frame, onStep }: ReplayReadoutProps) {
  const palette = usePalette();
  const { reading, detail } = describeFrame(frame, useSettings().units);
  const outsideColor = frame.isUnalarmed ? palette.caution : palette.alarm;
  const color = frame.isOutside && !frame.gap ? outsideColor : palette.text;
  return (
    <View style={styles.readout}>
      <RoundButton isPlain icon="chevron-left" label="Earlier" onPress={() => onStep(-1)} />
      <View style={styles.texts}>
        <Text variant="titleLarge" style={[styles.text, { color }]}>
          {reading}
        </Text>
        <Text variant="bodyMedium" style={[styles.text, { color: palette.textMuted }]}>
          {formatSessionTime(summary, frame.timeMs)} · {detail}
        </Text>
      </View>
      <RoundButton isPlain icon="chevron-right" label="Later" onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.sm },
  texts: { flex: 1 },
  text: { textAlign: 'center' },
});
