import { getDistanceM } from '../geo/geodesy';
import type { Position } from '../geo/position';
import { formatDistance, formatRadius, type UnitSystem } from '../units/length';
import type { ParseResult } from '../units/numberInput';
import type { AnchorDraft } from './anchorDraft';
import { parseAnchorForm, type LengthFieldName } from './anchorForm';
import type { AnchorSetup } from './anchorSetup';
import { findBreach } from './boundaries';
import { getSwingCircle } from './swingCircle';

export const FIELD_LABELS: Record<LengthFieldName, string> = {
  depthM: 'Depth',
  bowHeightM: 'Bow height',
  rodeM: 'Rode length',
  boatLengthM: 'Boat length',
  manualRadiusM: 'Radius',
  manualBufferM: 'Buffer',
  tideRiseM: 'Rise still to come',
};

function getBreachMessage(setup: AnchorSetup, boat: Position, units: UnitSystem): string | null {
  switch (findBreach(setup, boat)?.boundary) {
    case 'circle': {
      const distance = formatDistance(getDistanceM(setup.anchor, boat), units);
      const limit = formatRadius(getSwingCircle(setup).limitM, units);
      return `The alarm would ring: the boat is ${distance} from the pin and the limit is ${limit}. Move the pin or widen the circle.`;
    }
    case 'sector':
      return 'The alarm would ring: the boat is outside the safe sector.';
    case 'keep_out':
      return 'The alarm would ring: the boat is inside a keep-out area.';
    case undefined:
      return null;
  }
}

/** Returns the setup to arm or apply, or the reason for refusing it. `boat` is null if unknown. */
export function validateDraft(
  { anchor, form }: AnchorDraft,
  boat: Position | null,
  units: UnitSystem,
): ParseResult<AnchorSetup> {
  const { values, errors } = parseAnchorForm(form, units);
  if (!values) {
    const invalidLabels = Object.entries(FIELD_LABELS)
      .filter(([field]) => field in errors)
      .map(([, label]) => label.toLowerCase());
    return { error: `Check the ${invalidLabels.join(' and the ')}.` };
  }
  if (!anchor) return { error: 'The anchor has no position. It needs GPS or coordinates.' };

  const setup = { ...values, anchor };
  const breachMessage = boat && getBreachMessage(setup, boat, units);
  return breachMessage ? { error: breachMessage } : { value: setup };
}
