import { hasZones, type Zones } from '@core/anchor/zoneEdit';
import { describeZones } from '@core/anchor/zoneText';
import { useServices } from '@state/servicesContext';
import { LinkRow } from '@ui/components/Row';

import { usePremiumGate } from '../paywall/usePremiumGate';

/** Opens the zone list. Existing zones are listed without premium, so that they can be deleted. */
export function ZonesRow({ zones }: { zones: Zones }) {
  const { anchorDraft } = useServices();
  const { isPremium, requestPremium } = usePremiumGate();
  const openList = () => anchorDraft.setZoneListOpen(true);
  return (
    <LinkRow
      icon="vector-polygon"
      title={isPremium || hasZones(zones) ? 'Zones' : 'Zones (Premium)'}
      description={describeZones(zones) ?? 'Keep off rocks and shallows'}
      onPress={hasZones(zones) ? openList : () => requestPremium(openList)}
    />
  );
}
