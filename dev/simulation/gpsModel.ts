import type { Offset } from '@core/geo/position';

import type { Random } from './random';

/** Fixed receivers show about 2 m (clear) and 4 m (poor) of error per axis, with rare excursions. */
const SKY_PROFILES = {
  clear: { accuracyM: 5, errorM: 1.8, excursionsPerHour: 0 },
  poor: { accuracyM: 10, errorM: 3.5, excursionsPerHour: 3 },
} as const;

const ERROR_TIME_CONSTANT_S = 150;
const EXCURSION_TIME_CONSTANT_S = 12;
const EXCURSION_DEVIATION_M = 13;

export type Sky = keyof typeof SKY_PROFILES;

export interface Measurement extends Offset {
  accuracyM: number;
}

/** Receiver error: a slow wander plus multipath excursions that the reported accuracy hides. */
export class GpsModel {
  private wander: Offset = { eastM: 0, northM: 0 };
  private excursion: Offset = { eastM: 0, northM: 0 };

  constructor(private readonly random: Random) {}

  /** Advances the error by one second and adds it to `position`. */
  measurePosition(position: Offset, sky: Sky): Measurement {
    const { accuracyM, errorM, excursionsPerHour } = SKY_PROFILES[sky];
    this.wander = {
      eastM: this.random.nextCorrelated(this.wander.eastM, errorM, ERROR_TIME_CONSTANT_S),
      northM: this.random.nextCorrelated(this.wander.northM, errorM, ERROR_TIME_CONSTANT_S),
    };
    this.excursion = this.getNextExcursion(excursionsPerHour);
    return {
      eastM: position.eastM + this.wander.eastM + this.excursion.eastM,
      northM: position.northM + this.wander.northM + this.excursion.northM,
      accuracyM,
    };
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
