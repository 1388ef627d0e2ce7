import { getBearingDeg, getDistanceM } from '@core/geo/geodesy';
import type { Position } from '@core/geo/position';
import { STEADY_GPS_TRADE_OFF } from '@core/readiness/steadyGpsOffer';
import { getCompassPoint } from '@core/units/angle';
import { formatDistance, type UnitSystem } from '@core/units/length';
import { useServices, useServiceState, useSettings } from '@state/servicesContext';

import { OfferCard } from './OfferCard';

function describeEstimate(pin: Position, anchor: Position, units: UnitSystem): string {
  const distance = formatDistance(getDistanceM(pin, anchor), units);
  return `The swing puts it ${distance} ${getCompassPoint(getBearingDeg(pin, anchor))} of the pin.`;
}

/** At most one offer for this phone's watch. The anchor comes first, as the chart marks it. */
export function DetectionOffer() {
  const { anchorDraft, readiness, watch } = useServices();
  const { anchorOffer } = anchorDraft;
  const { steadyGps } = readiness;
  const { units } = useSettings();
  const pin = useServiceState(watch.store, ({ state }) => state?.setup.anchor);
  const offeredAnchor = useServiceState(anchorOffer.store, (state) => state.anchor);
  const steadyGpsOffer = useServiceState(steadyGps.store, (state) => state.offer);

  if (pin && offeredAnchor) {
    return (
      <OfferCard
        title="Anchor found"
        detail={describeEstimate(pin, offeredAnchor, units)}
        acceptLabel="Move pin"
        onAccept={() => anchorOffer.acceptOffer()}
        onDecline={() => anchorOffer.declineOffer()}
      />
    );
  }
  if (!steadyGpsOffer) return null;
  return (
    <OfferCard
      title={steadyGpsOffer.alarmId ? 'Probably a GPS jump' : 'GPS is jumpy'}
      detail={STEADY_GPS_TRADE_OFF}
      acceptLabel="Switch on"
      onAccept={() => steadyGps.acceptOffer()}
      onDecline={() => steadyGps.declineOffer()}
    />
  );
}
