import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { RADIUS } from '../metrics';
import { usePalette } from '../theme';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Omit<RowProps, 'trailing'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** Drawn in palette colours with a check mark, so its state is clear in the all-red night theme. */
function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const palette = usePalette();
  const trackStyle = isOn
    ? [styles.trackOn, { backgroundColor: palette.primary, borderColor: palette.primary }]
    : { backgroundColor: palette.surfaceRaised, borderColor: palette.outline };
  return (
    <View style={[styles.track, trackStyle]}>
      <View style={[styles.thumb, { backgroundColor: isOn ? palette.onPrimary : palette.outline }]}>
        {isOn && <Icon name="check" size={16} color={palette.primary} />}
      </View>
    </View>
  );
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <TouchableRipple
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      accessibilityHint={rowProps.description}
      onPress={() => onChange(!isOn)}
    >
      <Row {...rowProps} trailing={<SwitchIndicator isOn={isOn} />} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderWidth: 2, borderRadius: RADIUS.pill },
  trackOn: { alignItems: 'flex-end' },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
