import { StyleSheet } from 'react-native';

import { canRemoveVertex, removeSelectedVertex, type KeepOutEdit } from '@core/anchor/keepOutEdit';
import { useServices } from '@state/servicesContext';
import { ActionButton } from '@ui/components/ActionButton';

export function RemoveVertexButton({ edit }: { edit: KeepOutEdit }) {
  const { anchorDraft } = useServices();
  return (
    <ActionButton
      label="Remove corner"
      isDisabled={!canRemoveVertex(edit)}
      onPress={() => anchorDraft.setZoneEdit(removeSelectedVertex(edit))}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
