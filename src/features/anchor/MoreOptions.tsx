import { useState } from 'react';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { AnchorDraft } from '@core/anchor/anchorDraft';
import type { AnchorForm } from '@core/anchor/anchorForm';
import { formatRadius } from '@core/units/length';
import { useServices, useSettings } from '@state/servicesContext';
import { Icon } from '@ui/components/Icon';
import { Row } from '@ui/components/Row';
import { ScrollIntoView } from '@ui/components/Sheet';
import { SwitchRow } from '@ui/components/SwitchRow';
import { usePalette } from '@ui/theme';

import { formStyles } from './formStyles';
import { DraftLengthField } from './LengthField';

function OptionFields({ form }: { form: AnchorForm }) {
  const { anchorDraft } = useServices();
  return (
    <>
      <ScrollIntoView>
        <View style={formStyles.group}>
          <View style={formStyles.row}>
            <DraftLengthField form={form} name="boatLengthM" style={formStyles.rowItem} />
            <DraftLengthField form={form} name="bowHeightM" style={formStyles.rowItem} />
          </View>
          <DraftLengthField form={form} name="tideRiseM" placeholder="No tide" />
        </View>
      </ScrollIntoView>
      <SwitchRow
        title="Manual radius"
        isOn={form.isRadiusManual}
        onChange={(isRadiusManual) => anchorDraft.updateForm({ isRadiusManual })}
      />
      {form.isRadiusManual && (
        <ScrollIntoView>
          <DraftLengthField form={form} name="manualRadiusM" style={formStyles.group} />
        </ScrollIntoView>
      )}
      <SwitchRow
        title="Manual buffer"
        isOn={form.isBufferManual}
        onChange={(isBufferManual) => anchorDraft.updateForm({ isBufferManual })}
      />
      {form.isBufferManual && (
        <ScrollIntoView>
          <DraftLengthField form={form} name="manualBufferM" style={formStyles.group} />
        </ScrollIntoView>
      )}
    </>
  );
}

/** The fields that rarely change, collapsed by default. */
export function MoreOptions({ draft }: { draft: AnchorDraft }) {
  const palette = usePalette();
  const { units } = useSettings();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <TouchableRipple
        role="button"
        aria-label="More options"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Row
          icon="tune-variant"
          title="More options"
          description={`Boat (${formatRadius(draft.values.boatLengthM, units)}), tide, radius, buffer`}
          trailing={
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={palette.textMuted} />
          }
        />
      </TouchableRipple>
      {isExpanded && <OptionFields form={draft.form} />}
    </>
  );
}
