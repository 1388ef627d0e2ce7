import { ScrollView, StyleSheet, View } from 'react-native';
import { Divider, Modal, Portal, Text } from 'react-native-paper';

import {
  getFailingLines,
  isArmingBlocked,
  type ReadinessLine,
} from '@core/readiness/readinessLines';
import { ActionButton } from '@ui/components/ActionButton';
import { RADIUS, SPACING } from '@ui/metrics';
import { usePalette } from '@ui/theme';

import { ReadinessChecklist } from './ReadinessChecklist';
import { useReadinessLines } from './useReadinessLines';

const TITLE = 'Ready for the night?';

interface ArmingGateProps {
  /** The lines when arming was requested. Those that failed stay listed once they pass. */
  initialLines: ReadinessLine[];
  onArm: () => void;
  onCancel: () => void;
}

export function ArmingGate({ initialLines, onArm, onCancel }: ArmingGateProps) {
  const palette = usePalette();
  const lines = useReadinessLines() ?? initialLines;
  const listedIds = getFailingLines([...initialLines, ...lines]).map((line) => line.id);
  const listedLines = lines.filter((line) => listedIds.includes(line.id));
  const isBlocked = isArmingBlocked(lines);
  const armLabel = getFailingLines(lines).length > 0 ? 'Arm anyway' : 'Arm now';
  const colors = { backgroundColor: palette.background, borderColor: palette.divider };
  return (
    <Portal>
      <Modal visible onDismiss={onCancel} contentContainerStyle={[styles.modal, colors]}>
        <View role="dialog" aria-label={TITLE} style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.content}>
            <Text role="heading" variant="titleLarge">
              {TITLE}
            </Text>
            <ReadinessChecklist lines={listedLines} />
          </ScrollView>
          <Divider />
          <View style={styles.footer}>
            {!isBlocked && <ActionButton variant="main" label={armLabel} onPress={onArm} />}
            <ActionButton variant="text" label="Not yet" onPress={onCancel} />
          </View>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: {
    alignSelf: 'center',
    width: '92%',
    maxWidth: 440,
    maxHeight: '94%',
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  dialog: { flexShrink: 1 },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xl },
  footer: { gap: SPACING.xs, padding: SPACING.lg, paddingBottom: SPACING.sm },
});
