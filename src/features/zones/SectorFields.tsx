import { StyleSheet, View } from 'react-native';

import { SECTOR_EDGES, setEdgeText, type SectorEdit } from '@core/anchor/sectorEdit';
import { parseBearing } from '@core/units/numberInput';
import { useServices } from '@state/servicesContext';
import { NumberField } from '@ui/components/NumberField';
import { SPACING } from '@ui/metrics';

const FIELD_LABELS = { fromDeg: 'From', toDeg: 'To' };

export function SectorFields({ edit }: { edit: SectorEdit }) {
  const { anchorDraft } = useServices();
  return (
    <View style={styles.fields}>
      {SECTOR_EDGES.map((edge) => (
        <NumberField
          key={edge}
          label={FIELD_LABELS[edge]}
          unit="°T"
          value={edit.bearingTexts[edge]}
          errorMessage={parseBearing(edit.bearingTexts[edge]).error}
          onChangeText={(text) => anchorDraft.setZoneEdit(setEdgeText(edit, edge, text))}
          style={styles.field}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flex: 1, flexDirection: 'row', gap: SPACING.sm },
  field: { flex: 1 },
});
