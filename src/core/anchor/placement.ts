import { getDestination, getDistanceM } from '../geo/geodesy';
import { parseCoordinates } from '../geo/parseCoordinates';
import type { Position } from '../geo/position';
import { formatDistance, type UnitSystem } from '../units/length';
import { createLengthInput, parseLengthInput, type LengthInput } from '../units/lengthInput';
import { parseBearing } from '../units/numberInput';
import type { Fix } from '../watch/fix';
import type { AnchorDraft } from './anchorDraft';
import { SETUP_RANGES } from './anchorSetup';
import { getReachM } from './swingCircle';

/** No boat lies further from its anchor than the longest rode plus the longest hull. */
const DISTANCE_RANGE = { min: 0, max: SETUP_RANGES.rodeM.max + SETUP_RANGES.boatLengthM.max };

export type PlacementMethod = 'bearing' | 'track' | 'coordinates';

/** The input for positioning an anchor that is already on the bottom. */
export interface PlacementForm {
  method: PlacementMethod;
  bearingText: string;
  distance: LengthInput;
  trackFix: Fix | null;
  coordinatesText: string;
}

export type PlacementErrors = Partial<
  Record<'bearing' | 'distance' | 'coordinates' | 'method', string>
>;

interface PlacementResult {
  /** Null while `errors` has an entry. */
  anchor: Position | null;
  errors: PlacementErrors;
}

export function createPlacementForm({ anchor, values }: AnchorDraft): PlacementForm {
  return {
    method: anchor ? 'bearing' : 'coordinates',
    bearingText: '',
    distance: createLengthInput(getReachM(values)),
    trackFix: null,
    coordinatesText: '',
  };
}

function resolveBearing(
  form: PlacementForm,
  boat: Position | null,
  units: UnitSystem,
): PlacementResult {
  if (!boat) {
    const method = 'A bearing needs a good GPS position. Without one, type coordinates.';
    return { anchor: null, errors: { method } };
  }
  const bearing = parseBearing(form.bearingText);
  const distance = parseLengthInput(form.distance, DISTANCE_RANGE, units);
  if (bearing.error !== undefined || distance.error !== undefined) {
    return { anchor: null, errors: { bearing: bearing.error, distance: distance.error } };
  }
  return { anchor: getDestination(boat, bearing.value, distance.value), errors: {} };
}

function resolveCoordinates(
  text: string,
  boat: Position | null,
  units: UnitSystem,
): PlacementResult {
  const anchor = parseCoordinates(text);
  if (!anchor) {
    const coordinates =
      'These can’t be read. Type them like\n50 09.120 N 5 01.500 W or 50.152, -5.025';
    return { anchor: null, errors: { coordinates } };
  }
  const distanceM = boat ? getDistanceM(boat, anchor) : 0;
  if (distanceM > DISTANCE_RANGE.max) {
    const coordinates = `That is ${formatDistance(distanceM, units)} from the boat. Check the figures, N or S, and E or W.`;
    return { anchor: null, errors: { coordinates } };
  }
  return { anchor, errors: {} };
}

/** Calculates the anchor position by the selected method. `boat` is null if unknown. */
export function resolvePlacement(
  form: PlacementForm,
  boat: Position | null,
  units: UnitSystem,
): PlacementResult {
  switch (form.method) {
    case 'bearing':
      return resolveBearing(form, boat, units);
    case 'coordinates':
      return resolveCoordinates(form.coordinatesText, boat, units);
    case 'track':
      return form.trackFix
        ? { anchor: form.trackFix, errors: {} }
        : { anchor: null, errors: { method: 'Pick a point on the track first.' } };
  }
}
