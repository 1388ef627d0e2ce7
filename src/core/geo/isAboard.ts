import { getDistanceM } from './geodesy';
import type { Position } from './position';

/** Two phones on one boat are rarely further apart than this. */
const MAX_ABOARD_DISTANCE_M = 20;

type MeasuredPosition = Position & { accuracyM: number };

/** Whether `phone` could be on the boat, given the accuracy of both positions. */
export function isAboard(phone: MeasuredPosition, boat: MeasuredPosition): boolean {
  return getDistanceM(phone, boat) <= MAX_ABOARD_DISTANCE_M + phone.accuracyM + boat.accuracyM;
}
