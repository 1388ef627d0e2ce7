import { View } from 'react-native';

import type { AnchorForm } from '@core/anchor/anchorForm';

import { formStyles } from './formStyles';
import { DraftLengthField } from './LengthField';

export function BoatFields({ form }: { form: AnchorForm }) {
  return (
    <View style={formStyles.row}>
      <DraftLengthField form={form} name="boatLengthM" style={formStyles.rowItem} />
      <DraftLengthField form={form} name="bowHeightM" style={formStyles.rowItem} />
    </View>
  );
}
