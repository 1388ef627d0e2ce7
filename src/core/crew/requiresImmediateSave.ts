import { getFollowedView } from './crewSelectors';
import type { CrewState } from './crewState';

/** Everything that a restart must not lose. Positions and times are saved periodically instead. */
function serializeDurableFields(state: CrewState): string {
  const { boatId, deviceId, isOnWatch, isOffWatch, isLapsed, responses, notice } = state;
  const view = getFollowedView(state);
  const ownFields = [boatId, deviceId, isOnWatch, isOffWatch, isLapsed, responses, notice];
  return JSON.stringify([...ownFields, view?.sessionId, view?.alarms]);
}

export function requiresImmediateSave(previous: CrewState, next: CrewState): boolean {
  return serializeDurableFields(previous) !== serializeDurableFields(next);
}
