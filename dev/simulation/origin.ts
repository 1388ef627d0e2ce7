import type { Position } from '@core/geo/position';

/** Where the simulated boat starts. The stand-in chart draws its cove around this position. */
export const SIMULATION_ORIGIN: Position = { lat: 50.1502, lon: -5.0121 };
