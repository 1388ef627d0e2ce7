import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { SoundId } from '@core/alarms/sounds';
import { useServices, useServiceState } from '@state/servicesContext';
import { RoundButton } from '@ui/components/RoundButton';
import { Row } from '@ui/components/Row';
import { SPACING } from '@ui/metrics';
import { usePalette } from '@ui/theme';

interface SoundChoiceRowProps {
  sound: SoundId;
  name: string;
  isSelected: boolean;
  onSelect: () => void;
}

/** Selecting is silent and previewing has its own button, because the crew may be asleep. */
export function SoundChoiceRow({ sound, name, isSelected, onSelect }: SoundChoiceRowProps) {
  const palette = usePalette();
  const { preview } = useServices().testAlarm;
  const isPlaying = useServiceState(preview.store, (state) => state.sound === sound);
  return (
    <View style={styles.row}>
      <TouchableRipple
        role="radio"
        aria-label={name}
        aria-checked={isSelected}
        onPress={onSelect}
        style={styles.choice}
      >
        <Row
          icon={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          iconColor={isSelected ? palette.primary : palette.outline}
          title={name}
        />
      </TouchableRipple>
      <RoundButton
        isPlain
        icon={isPlaying ? 'stop-circle' : 'play-circle-outline'}
        label={`${isPlaying ? 'Stop' : 'Play'} ${name}`}
        onPress={() => (isPlaying ? preview.stop() : preview.play(sound))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.lg },
  choice: { flex: 1 },
});
