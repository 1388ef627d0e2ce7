import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { findZoneError, type ZoneEdit } from '@core/anchor/zoneEdit';
import type { Position } from '@core/geo/position';
import { useServices, useServiceState } from '@state/servicesContext';
import { ActionButton } from '@ui/components/ActionButton';
import { ConfirmDialog } from '@ui/components/ConfirmDialog';
import { Sheet } from '@ui/components/Sheet';
import { MAX_TEXT_SCALE, SPACING } from '@ui/metrics';
import { usePalette } from '@ui/theme';

import { DraftStatus } from '../anchor/DraftStatus';
import { FooterWarning } from '../anchor/FooterWarning';
import { RemoveVertexButton } from './RemoveVertexButton';
import { SectorFields } from './SectorFields';

/** Two lines, so that the chart does not refit when an error replaces the hint. */
const MESSAGE_MIN_HEIGHT = 40;

const SHEET_TEXTS = {
  sector: {
    title: 'Safe sector',
    hint: 'Drag the handles, or type bearings from the anchor, going clockwise.',
  },
  keep_out: {
    title: 'Keep-out area',
    hint: 'Drag the corners around the danger. Tap + to add a corner.',
  },
};

function EditMessage({ hint, error }: { hint: string; error: string | null }) {
  const color = usePalette().textMuted;
  return (
    <View style={styles.message}>
      {error === null ? (
        <Text variant="bodyMedium" maxFontSizeMultiplier={MAX_TEXT_SCALE.pinned} style={{ color }}>
          {hint}
        </Text>
      ) : (
        <FooterWarning message={error} />
      )}
    </View>
  );
}

/** Edits one zone. It has a single row of controls, which leaves most of the screen to the chart. */
export function ZoneEditSheet({ edit, anchor }: { edit: ZoneEdit; anchor: Position }) {
  const { anchorDraft } = useServices();
  const boat = useServiceState(anchorDraft.approach.store, () => anchorDraft.getBoatFix());
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { title, hint } = SHEET_TEXTS[edit.kind];
  const error = findZoneError(edit, anchor, boat);

  function submitEdit() {
    Keyboard.dismiss();
    anchorDraft.confirmZoneEdit();
  }

  function requestClose() {
    if (edit.isEdited) setIsConfirmingDiscard(true);
    else anchorDraft.setZoneEdit(null);
  }

  const footer = (
    <>
      <EditMessage hint={hint} error={error} />
      <View style={styles.controls}>
        {edit.kind === 'sector' ? <SectorFields edit={edit} /> : <RemoveVertexButton edit={edit} />}
        <ActionButton
          variant="main"
          size="regular"
          label="Done"
          isDisabled={error !== null}
          onPress={submitEdit}
          style={styles.doneButton}
        />
      </View>
    </>
  );
  return (
    <>
      <Sheet
        title={title}
        subtitle={<DraftStatus />}
        closeLabel="Cancel editing"
        onClose={requestClose}
        footer={footer}
      />
      {isConfirmingDiscard && (
        <ConfirmDialog
          isDestructive
          title="Discard what you drew?"
          message="The zones stay as they were."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={() => anchorDraft.setZoneEdit(null)}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  message: { justifyContent: 'center', minHeight: MESSAGE_MIN_HEIGHT },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  doneButton: { minWidth: '32%' },
});
