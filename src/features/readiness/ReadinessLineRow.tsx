import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { ReadinessLine } from '@core/readiness/readinessLines';
import { ActionButton } from '@ui/components/ActionButton';
import { Icon } from '@ui/components/Icon';
import { Row } from '@ui/components/Row';
import { SPACING } from '@ui/metrics';
import { usePalette } from '@ui/theme';

import { useProblemAction } from './useProblemAction';

export function ReadinessLineRow({ line: { passingText, problem } }: { line: ReadinessLine }) {
  const palette = usePalette();
  const action = useProblemAction(problem);
  if (!problem) return <Row icon="check-circle" iconColor={palette.safe} title={passingText} />;

  return (
    <View style={[styles.problem, { backgroundColor: palette.cautionContainer }]}>
      <View style={styles.description}>
        <Icon name="alert" color={palette.caution} />
        <View style={styles.text}>
          <Text variant="titleMedium">{problem.summary}</Text>
          <Text variant="bodyMedium">{problem.explanation}</Text>
        </View>
      </View>
      {action && <ActionButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  problem: { gap: SPACING.md, padding: SPACING.lg },
  description: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});
