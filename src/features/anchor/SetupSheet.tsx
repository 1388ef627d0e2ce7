import { useState } from 'react';
import { View } from 'react-native';

import type { AnchorDraft } from '@core/anchor/anchorDraft';
import { createPlacementForm } from '@core/anchor/placement';
import { useServices } from '@state/servicesContext';
import { ConfirmDialog } from '@ui/components/ConfirmDialog';
import { LinkRow } from '@ui/components/Row';
import { Sheet } from '@ui/components/Sheet';

import { ZonesRow } from '../zones/ZonesRow';
import { BoatFields } from './BoatFields';
import { DraftStatus } from './DraftStatus';
import { formStyles } from './formStyles';
import { Hint } from './Hint';
import { MoreOptions } from './MoreOptions';
import { RodeFields } from './RodeFields';
import { SetupFooter } from './SetupFooter';

const SHEET_TEXTS = {
  drop: {
    title: 'Set anchor',
    placementTitle: 'Already anchored?',
    discardTitle: 'Discard this anchor?',
    discardMessage: 'Its position will be forgotten, and no watch will start.',
  },
  adjustment: {
    title: 'Adjust anchor',
    placementTitle: 'Move the pin',
    discardTitle: 'Discard your changes?',
    discardMessage: 'The watch carries on as it was.',
  },
};

/** Edits a new drop or an adjustment of the running watch. */
export function SetupSheet({ draft }: { draft: AnchorDraft }) {
  const { anchorDraft } = useServices();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const texts = SHEET_TEXTS[draft.kind];
  const isFirstDrop = anchorDraft.isFirstDrop();

  function requestClose() {
    if (draft.kind === 'drop' || draft.isEdited) setIsConfirmingDiscard(true);
    else anchorDraft.discardDraft();
  }

  return (
    <>
      <Sheet
        title={texts.title}
        subtitle={<DraftStatus />}
        closeLabel="Close"
        onClose={requestClose}
        footer={<SetupFooter draft={draft} />}
      >
        <RodeFields form={draft.form} />
        {isFirstDrop && (
          <View style={formStyles.group}>
            <BoatFields form={draft.form} />
            <Hint>Typical figures. Enter your boat’s, just once.</Hint>
          </View>
        )}
        <LinkRow
          icon="map-marker-distance"
          title={texts.placementTitle}
          description="Drag the pin, or place it exactly"
          onPress={() => anchorDraft.setPlacement(createPlacementForm(draft))}
        />
        <MoreOptions draft={draft} hasBoatFields={!isFirstDrop} />
        {draft.anchor && <ZonesRow zones={draft.values} />}
      </Sheet>
      {isConfirmingDiscard && (
        <ConfirmDialog
          isDestructive
          title={texts.discardTitle}
          message={texts.discardMessage}
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={() => anchorDraft.discardDraft()}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
