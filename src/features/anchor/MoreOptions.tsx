import { useState } from 'react';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { AnchorDraft } from '@core/anchor/anchorDraft';
import { formatRadius } from '@core/units/length';
import { useServices, useSettings } from '@state/servicesContext';
import { Icon } from '@ui/components/Icon';
import { Row } from '@ui/components/Row';
import { ScrollIntoView } from '@ui/components/Sheet';
import { SwitchRow } from '@ui/components/SwitchRow';
import { usePalette } from '@ui/theme';

import { BoatFields } from './BoatFields';
import { formStyles } from './formStyles';
import { DraftLengthField } from './LengthField';

interface MoreOptionsProps {
  draft: AnchorDraft;
  hasBoatFields: boolean;
}

function OptionFields({ draft: { form }, hasBoatFields }: MoreOptionsProps) {
  const { anchorDraft } = useServices();
  return (
    <>
      <ScrollIntoView>
        <View style={formStyles.group}>
          {hasBoatFields && <BoatFields form={form} />}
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
export function MoreOptions({ draft, hasBoatFields }: MoreOptionsProps) {
  const palette = usePalette();
  const { units } = useSettings();
  const [isExpanded, setIsExpanded] = useState(false);
  const boatLength = formatRadius(draft.values.boatLengthM, units);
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
          description={
            hasBoatFields ? `Boat (${boatLength}), tide, radius, buffer` : 'Tide, radius, buffer'
          }
          trailing={
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={palette.textMuted} />
          }
        />
      </TouchableRipple>
      {isExpanded && <OptionFields draft={draft} hasBoatFields={hasBoatFields} />}
    </>
  );
}
