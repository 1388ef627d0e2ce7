import { Keyboard, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { AnchorDraft } from '@core/anchor/anchorDraft';
import { getScopeWarning } from '@core/anchor/scopeWarning';
import { useServices, useServiceState } from '@state/servicesContext';
import { ActionButton } from '@ui/components/ActionButton';
import { Icon } from '@ui/components/Icon';
import { SPACING } from '@ui/metrics';
import { usePalette } from '@ui/theme';

import { useArmingGate } from '../readiness/useArmingGate';
import { CircleSummary } from './CircleSummary';
import { MAX_FIXED_TEXT_SCALE } from './formStyles';

function FooterWarning({ message }: { message: string }) {
  const color = usePalette().caution;
  return (
    <View role="alert" style={styles.row}>
      <Icon name="alert-outline" size={20} color={color} />
      <Text
        variant="labelLarge"
        maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
        style={[styles.warningText, { color }]}
      >
        {message}
      </Text>
    </View>
  );
}

/** The resulting circle, any reason not to use it, and Arm or Apply. */
export function SetupFooter({ draft }: { draft: AnchorDraft }) {
  const { anchorDraft } = useServices();
  const { requestArming, gate } = useArmingGate();
  const validationError = useServiceState(anchorDraft.store, (state) => state.validationError);
  const warning = validationError ?? getScopeWarning(draft.values);

  function submitDraft() {
    Keyboard.dismiss();
    if (draft.kind === 'adjustment') anchorDraft.confirmDraft();
    else if (anchorDraft.validateDraft()) requestArming(() => anchorDraft.confirmDraft());
  }

  return (
    <>
      {warning !== null && <FooterWarning message={warning} />}
      <View style={styles.row}>
        <CircleSummary values={draft.values} />
        <ActionButton
          variant="main"
          label={draft.kind === 'drop' ? 'Arm' : 'Apply'}
          onPress={submitDraft}
          style={styles.submitButton}
        />
      </View>
      {gate}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  warningText: { flex: 1 },
  submitButton: { minWidth: '35%' },
});
