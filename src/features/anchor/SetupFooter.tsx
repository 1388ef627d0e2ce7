import { Keyboard, StyleSheet, View } from 'react-native';

import type { AnchorDraft } from '@core/anchor/anchorDraft';
import { getScopeWarning } from '@core/anchor/scopeWarning';
import { useServices, useServiceState } from '@state/servicesContext';
import { ActionButton } from '@ui/components/ActionButton';
import { SPACING } from '@ui/metrics';

import { useArmingGate } from '../readiness/useArmingGate';
import { CircleSummary } from './CircleSummary';
import { FooterWarning } from './FooterWarning';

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
  submitButton: { minWidth: '35%' },
});
