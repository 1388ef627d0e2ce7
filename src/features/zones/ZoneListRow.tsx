import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { ConfirmDialog } from '@ui/components/ConfirmDialog';
import { RoundButton } from '@ui/components/RoundButton';
import { Row, type RowProps } from '@ui/components/Row';
import { SPACING } from '@ui/metrics';

interface ZoneListRowProps extends Pick<RowProps, 'icon' | 'title' | 'description'> {
  onEdit: () => void;
  onDelete: () => void;
}

export function ZoneListRow({ onEdit, onDelete, ...rowProps }: ZoneListRowProps) {
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const deleteLabel = `Delete ${rowProps.title.toLowerCase()}`;

  function confirmDeletion() {
    setIsConfirmingDeletion(false);
    onDelete();
  }

  return (
    <View style={styles.row}>
      <TouchableRipple
        role="button"
        accessibilityHint="Edits this zone"
        onPress={onEdit}
        style={styles.editButton}
      >
        <Row {...rowProps} />
      </TouchableRipple>
      <RoundButton
        isPlain
        icon="trash-can-outline"
        label={deleteLabel}
        onPress={() => setIsConfirmingDeletion(true)}
      />
      {isConfirmingDeletion && (
        <ConfirmDialog
          isDestructive
          title={`${deleteLabel}?`}
          message="The circle and any other zones stay as they are."
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  editButton: { flex: 1 },
});
