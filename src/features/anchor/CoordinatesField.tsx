import { MAX_COORDINATES_LENGTH } from '@core/geo/parseCoordinates';
import { ScrollIntoView } from '@ui/components/Sheet';
import { TextField } from '@ui/components/TextField';

import type { PlacementFieldsProps } from './placementFieldsProps';

export function CoordinatesField({ placement, errors, onChange }: PlacementFieldsProps) {
  return (
    <ScrollIntoView>
      <TextField
        label="Latitude and longitude"
        placeholder="e.g. 50 09.120 N 5 01.500 W"
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        enterKeyHint="done"
        maxLength={MAX_COORDINATES_LENGTH}
        value={placement.coordinatesText}
        errorMessage={errors.coordinates}
        onChangeText={(coordinatesText) => onChange({ coordinatesText })}
      />
    </ScrollIntoView>
  );
}
