import type { TestServer } from '../../backend/support/testServer';
import { Fleet } from './fleet';

/** Returns a function that creates the fleet of one test. Each fleet is closed after its test. */
export function setUpFleet(realServer?: TestServer) {
  const fleets: Fleet[] = [];
  afterEach(() => Promise.all(fleets.splice(0).map((fleet) => fleet.close())));
  return function createFleet() {
    const fleet = new Fleet(realServer);
    fleets.push(fleet);
    return fleet;
  };
}
