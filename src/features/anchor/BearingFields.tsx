import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { normalizeBearing } from '@core/geo/geodesy';
import { formatBearing } from '@core/units/angle';
import { useServices } from '@state/servicesContext';
import { ActionButton } from '@ui/components/ActionButton';
import { NumberField } from '@ui/components/NumberField';
import { ScrollIntoView } from '@ui/components/Sheet';

import { formStyles } from './formStyles';
import { Hint } from './Hint';
import { LengthField } from './LengthField';
import type { PlacementFieldsProps } from './placementFieldsProps';

/** Whole degrees true, or null without a compass. The sensor runs only while the tab has focus. */
function useCompassHeading(): number | null {
  const { compass } = useServices().ports;
  const [headingDeg, setHeadingDeg] = useState<number | null>(null);
  const subscribeToCompass = useCallback(
    () =>
      compass.subscribe((readingDeg) => {
        setHeadingDeg(readingDeg === null ? null : normalizeBearing(Math.round(readingDeg)));
      }),
    [compass],
  );
  useFocusEffect(subscribeToCompass);
  return headingDeg;
}

function CompassButton({ onSelect }: { onSelect: (headingDeg: number) => void }) {
  const headingDeg = useCompassHeading();
  if (headingDeg === null) {
    return <Hint>No compass reading. Type the true bearing from the boat to the anchor.</Hint>;
  }
  return (
    <>
      <ActionButton
        icon="compass-outline"
        label={`Use compass: ${formatBearing(headingDeg)}`}
        onPress={() => onSelect(headingDeg)}
      />
      <Hint>
        Measure from the boat to the anchor. For the compass, stand clear of steel and point the top
        of the phone along the chain.
      </Hint>
    </>
  );
}

export function BearingFields({ placement, errors, onChange }: PlacementFieldsProps) {
  return (
    <>
      <ScrollIntoView>
        <View style={formStyles.row}>
          <NumberField
            label="Bearing"
            unit="°T"
            value={placement.bearingText}
            errorMessage={errors.bearing}
            onChangeText={(bearingText) => onChange({ bearingText })}
            style={formStyles.rowItem}
          />
          <LengthField
            label="Distance"
            input={placement.distance}
            errorMessage={errors.distance}
            onChangeInput={(distance) => onChange({ distance })}
            style={formStyles.rowItem}
          />
        </View>
      </ScrollIntoView>
      <CompassButton onSelect={(headingDeg) => onChange({ bearingText: String(headingDeg) })} />
    </>
  );
}
