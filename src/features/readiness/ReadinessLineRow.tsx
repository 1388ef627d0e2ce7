import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { ReadinessProblem } from '@core/readiness/checkProblems';
import type { ReadinessLine } from '@core/readiness/readinessLines';
import { useServices } from '@state/servicesContext';
import { ActionButton } from '@ui/components/ActionButton';
import { Icon } from '@ui/components/Icon';
import { Row } from '@ui/components/Row';
import { SPACING } from '@ui/metrics';
import { usePalette } from '@ui/theme';

function ResolveButton({ label, target }: NonNullable<ReadinessProblem['action']>) {
  const { readiness, settings } = useServices();
  function resolveProblem() {
    if (target === 'alertSettings') settings.update({ alertDrag: true, alertGps: true });
    else void readiness.resolveCheck(target);
  }
  return <ActionButton label={label} onPress={resolveProblem} />;
}

export function ReadinessLineRow({ line: { passingText, problem } }: { line: ReadinessLine }) {
  const palette = usePalette();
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
      {problem.action && <ResolveButton {...problem.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  problem: { gap: SPACING.md, padding: SPACING.lg },
  description: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});
