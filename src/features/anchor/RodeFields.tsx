import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { AnchorForm } from '@core/anchor/anchorForm';
import { SCOPE_PRESETS, type ScopePreset } from '@core/anchor/anchorSetup';
import { useServices } from '@state/servicesContext';
import { ChoiceGroup, type Choice } from '@ui/components/ChoiceGroup';
import { ScrollIntoView } from '@ui/components/Sheet';
import { FieldLabel } from '@ui/components/TextField';
import { MAX_TEXT_SCALE, SPACING } from '@ui/metrics';

import { formStyles } from './formStyles';
import { DraftLengthField } from './LengthField';

const MIN_DEPTH_FIELD_WIDTH = 80;

const SCOPE_CHOICES: Choice<ScopePreset | null>[] = [
  ...SCOPE_PRESETS.map((scope) => ({ value: scope, label: `${scope}:1` })),
  { value: null, label: 'Rode' },
];

/** Depth, and either a scope or a custom rode length. */
export function RodeFields({ form }: { form: AnchorForm }) {
  const { anchorDraft } = useServices();
  const labelScale = Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE.prominent);
  return (
    <View style={formStyles.group}>
      <View style={formStyles.row}>
        <DraftLengthField
          form={form}
          name="depthM"
          style={{ flexGrow: 1, flexBasis: MIN_DEPTH_FIELD_WIDTH * labelScale }}
        />
        <View style={styles.scope}>
          <FieldLabel label="Scope" />
          <ChoiceGroup
            label="Scope"
            choices={SCOPE_CHOICES}
            value={form.scopePreset}
            onChange={(scopePreset) => anchorDraft.updateForm({ scopePreset })}
          />
        </View>
      </View>
      {form.scopePreset === null && (
        <ScrollIntoView>
          <DraftLengthField form={form} name="rodeM" />
        </ScrollIntoView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scope: { flexGrow: 1, flexShrink: 1, gap: SPACING.xs },
});
