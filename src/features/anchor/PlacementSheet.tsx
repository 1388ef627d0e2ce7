import { useState, type ComponentType } from 'react';
import { Keyboard, View } from 'react-native';

import {
  resolvePlacement,
  type PlacementErrors,
  type PlacementForm,
  type PlacementMethod,
} from '@core/anchor/placement';
import { useServices, useSettings } from '@state/servicesContext';
import { ActionButton } from '@ui/components/ActionButton';
import { ChoiceGroup, type Choice } from '@ui/components/ChoiceGroup';
import { ConfirmDialog } from '@ui/components/ConfirmDialog';
import { Notice } from '@ui/components/Notice';
import { ScrollIntoView, Sheet } from '@ui/components/Sheet';

import { BearingFields } from './BearingFields';
import { CoordinatesField } from './CoordinatesField';
import { DraftStatus } from './DraftStatus';
import { formStyles } from './formStyles';
import type { PlacementFieldsProps } from './placementFieldsProps';
import { TrackFields } from './TrackFields';

const METHOD_CHOICES: Choice<PlacementMethod>[] = [
  { value: 'bearing', label: 'Bearing' },
  { value: 'track', label: 'Track' },
  { value: 'coordinates', label: 'Coordinates' },
];

const METHOD_FIELDS: Record<PlacementMethod, ComponentType<PlacementFieldsProps>> = {
  bearing: BearingFields,
  track: TrackFields,
  coordinates: CoordinatesField,
};

/** Positions an anchor that is already on the bottom. */
export function PlacementSheet({ placement }: { placement: PlacementForm }) {
  const { anchorDraft } = useServices();
  const { units } = useSettings();
  // Errors appear on submission, because half-typed coordinates are always invalid.
  const [errors, setErrors] = useState<PlacementErrors>({});
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const MethodFields = METHOD_FIELDS[placement.method];

  function updatePlacement(patch: Partial<PlacementForm>) {
    setErrors({});
    anchorDraft.setPlacement({ ...placement, ...patch });
  }

  function submitPlacement() {
    Keyboard.dismiss();
    const { boatFix } = anchorDraft.approach.store.getState();
    const result = resolvePlacement(placement, boatFix, units);
    setErrors(result.errors);
    if (!result.anchor) return;
    anchorDraft.moveAnchor(result.anchor);
    anchorDraft.setPlacement(null);
  }

  function requestClose() {
    if (placement.bearingText || placement.coordinatesText) setIsConfirmingDiscard(true);
    else anchorDraft.setPlacement(null);
  }

  return (
    <>
      <Sheet
        title="Place the anchor"
        subtitle={<DraftStatus />}
        closeLabel="Cancel placing"
        onClose={requestClose}
        footer={
          <ActionButton variant="main" size="regular" label="Place pin" onPress={submitPlacement} />
        }
      >
        <View style={formStyles.group}>
          <ChoiceGroup
            label="Place by"
            choices={METHOD_CHOICES}
            value={placement.method}
            onChange={(method) => updatePlacement({ method })}
          />
          {errors.method !== undefined && (
            <ScrollIntoView>
              <Notice message={errors.method} />
            </ScrollIntoView>
          )}
          <MethodFields placement={placement} errors={errors} onChange={updatePlacement} />
        </View>
      </Sheet>
      {isConfirmingDiscard && (
        <ConfirmDialog
          isDestructive
          title="Discard what you entered?"
          message="The pin stays where it was."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={() => anchorDraft.setPlacement(null)}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
