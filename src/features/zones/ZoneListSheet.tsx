import type { AnchorDraft } from '@core/anchor/anchorDraft';
import { MAX_KEEP_OUT_AREA_COUNT } from '@core/anchor/anchorSetup';
import { describeKeepOutArea, describeSector } from '@core/anchor/zoneText';
import type { Position } from '@core/geo/position';
import { useServices } from '@state/servicesContext';
import { LinkRow } from '@ui/components/Row';
import { Sheet } from '@ui/components/Sheet';

import { DraftStatus } from '../anchor/DraftStatus';
import { SetupFooter } from '../anchor/SetupFooter';
import { usePremiumGate } from '../paywall/usePremiumGate';
import { ZoneListRow } from './ZoneListRow';

/** Adding and editing a zone need premium. Deleting one does not. */
export function ZoneListSheet({ draft, anchor }: { draft: AnchorDraft; anchor: Position }) {
  const { anchorDraft } = useServices();
  const { requestPremium } = usePremiumGate();
  const { sector, keepOut } = draft.values;
  const editSector = () => requestPremium(() => anchorDraft.startSectorEdit());
  const editArea = (areaIndex: number) =>
    requestPremium(() => anchorDraft.startKeepOutEdit(areaIndex));
  const deleteArea = (areaIndex: number) =>
    anchorDraft.updateZones({ keepOut: keepOut.filter((_, index) => index !== areaIndex) });

  return (
    <Sheet
      title="Zones"
      subtitle={<DraftStatus />}
      closeLabel="Close zones"
      onClose={() => anchorDraft.setZoneListOpen(false)}
      footer={<SetupFooter draft={draft} />}
    >
      {sector ? (
        <ZoneListRow
          icon="angle-acute"
          title="Safe sector"
          description={describeSector(sector)}
          onEdit={editSector}
          onDelete={() => anchorDraft.updateZones({ sector: null })}
        />
      ) : (
        <LinkRow
          icon="plus"
          title="Add a safe sector"
          description="Rings if you swing out of it"
          onPress={editSector}
        />
      )}
      {keepOut.map((area, areaIndex) => (
        <ZoneListRow
          key={areaIndex}
          icon="vector-polygon"
          title={`Keep-out area ${areaIndex + 1}`}
          description={describeKeepOutArea(area, anchor)}
          onEdit={() => editArea(areaIndex)}
          onDelete={() => deleteArea(areaIndex)}
        />
      ))}
      {keepOut.length < MAX_KEEP_OUT_AREA_COUNT && (
        <LinkRow
          icon="plus"
          title="Add a keep-out area"
          description="Rings if you swing into it"
          onPress={() => editArea(keepOut.length)}
        />
      )}
    </Sheet>
  );
}
