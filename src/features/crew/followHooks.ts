import { getDistanceM } from '@core/geo/geodesy';
import { formatDistance } from '@core/units/length';
import { useServices, useServiceState, useSettings } from '@state/servicesContext';

import { getFollowStatus, type FollowStatus } from './followStatus';

/** The name of the boat that the chart shows read-only. Null while this phone shows its own watch. */
export function useFollowedBoatName(): string | null {
  const services = useServices();
  const { boat, role } = useServiceState(services.boat.store, (state) => state);
  const hasLocalWatch = useServiceState(services.watch.store, ({ state }) => state !== null);
  return boat && role === 'secondary' && !hasLocalWatch ? boat.name : null;
}

export function useFollowStatus(boatName: string): FollowStatus {
  const { crew, liveFeed } = useServices();
  const summary = useServiceState(crew.store, (state) => state);
  const isOffline = useServiceState(liveFeed.store, (state) => state.isOffline);
  return getFollowStatus(summary, boatName, isOffline);
}

/** Null unless the positions of both this phone and the boat are known. */
export function useBoatDistanceText(): string | null {
  const { crew, position } = useServices();
  const { units } = useSettings();
  const boatFix = useServiceState(crew.store, ({ snapshot }) => snapshot?.fix);
  const phoneFix = useServiceState(position.store, ({ fix }) => fix);
  if (!boatFix || !phoneFix) return null;
  return `You are ${formatDistance(getDistanceM(phoneFix, boatFix), units)} from the boat`;
}
