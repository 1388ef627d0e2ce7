import type { Offset } from '@core/geo/position';

import type { Random } from './random';

/**
 * Fixed receivers show about 2 m (clear) and 4 m (poor) of error per axis. Poor reception adds
 * excursions of up to 35 m that start abruptly and fade over a minute or two.
 */
const SKY_PROFILES = {
  clear: { accuracyM: 5, wanderM: 1.8, wanderTimeS: 150, excursionsPerHour: 0 },
  poor: { accuracyM: 10, wanderM: 3.4, wanderTimeS: 60, excursionsPerHour: 4 },
} as const;

const EXCURSION_TIME_CONSTANT_S = 60;
const EXCURSION_DEVIATION_M = 12;
/** A receiver's own filter makes its error change smoothly from one second to the next. */
const RECEIVER_TIME_CONSTANT_S = 6;

export type Sky = keyof typeof SKY_PROFILES;

export interface Measurement extends Offset {
  accuracyM: number;
}

/** Receiver error: a slow wander plus multipath excursions that the reported accuracy hides. */
export class GpsModel {
  private wander: Offset = { eastM: 0, northM: 0 };
  private excursion: Offset = { eastM: 0, northM: 0 };
  private error: Offset = { eastM: 0, northM: 0 };

  constructor(private readonly random: Random) {}

  /** Advances the error by one second and adds it to `position`. */
  measurePosition(position: Offset, sky: Sky): Measurement {
    const { accuracyM, wanderM, wanderTimeS, excursionsPerHour } = SKY_PROFILES[sky];
    this.wander = {
      eastM: this.random.nextCorrelated(this.wander.eastM, wanderM, wanderTimeS),
      northM: this.random.nextCorrelated(this.wander.northM, wanderM, wanderTimeS),
    };
    this.excursion = this.getNextExcursion(excursionsPerHour);
    this.error = { eastM: this.getNextErrorM('eastM'), northM: this.getNextErrorM('northM') };
    return {
      eastM: position.eastM + this.error.eastM,
      northM: position.northM + this.error.northM,
      accuracyM,
    };
  }

  private getNextErrorM(axis: keyof Offset): number {
    const targetM = this.wander[axis] + this.excursion[axis];
    return this.error[axis] + (targetM - this.error[axis]) / RECEIVER_TIME_CONSTANT_S;
  }

  private getNextExcursion(excursionsPerHour: number): Offset {
    if (this.random.nextUniform() < excursionsPerHour / 3600) {
      return {
        eastM: EXCURSION_DEVIATION_M * this.random.nextGaussian(),
        northM: EXCURSION_DEVIATION_M * this.random.nextGaussian(),
      };
    }
    const decay = Math.exp(-1 / EXCURSION_TIME_CONSTANT_S);
    return { eastM: this.excursion.eastM * decay, northM: this.excursion.northM * decay };
  }
}
