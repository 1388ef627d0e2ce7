import type { AnchorSetup } from '@core/anchor/anchorSetup';
import { applyOffset } from '@core/geo/geodesy';
import type { WatchSettings } from '@core/settings/settings';

import {
  createBoatState,
  DEFAULT_CONDITIONS,
  stepBoat,
  type BoatConditions,
  type BoatState,
} from '../../dev/simulation/boatModel';
import { GpsModel, type Sky } from '../../dev/simulation/gpsModel';
import { Random } from '../../dev/simulation/random';
import { ANCHOR } from './fixtures';
import { WatchDriver } from './watchDriver';

/** A watch over the simulated boat, which is anchored at `ANCHOR`. The alarm limit is 39.3 m. */
export class SimulatedWatch extends WatchDriver {
  sky: Sky;
  private boat: BoatState;
  private conditions = DEFAULT_CONDITIONS;
  private readonly random: Random;
  private readonly gps: GpsModel;

  constructor({
    seed = 1,
    sky = 'clear' as Sky,
    setup = {} as Partial<AnchorSetup>,
    settings = {} as Partial<WatchSettings>,
  } = {}) {
    super({ setup: { manualRadiusM: null, ...setup }, settings: { intervalS: 5, ...settings } });
    this.sky = sky;
    this.random = new Random(seed);
    this.gps = new GpsModel(this.random);
    this.boat = createBoatState({ eastM: 0, northM: 0 }, this.conditions);
  }

  /** Applies `changes` to the conditions, then delivers fixes for `minutes`. */
  runMinutes(minutes: number, changes: Partial<BoatConditions> = {}) {
    this.conditions = { ...this.conditions, ...changes };
    for (let second = 1; second <= minutes * 60; second++) {
      this.skipTime(1);
      this.boat = stepBoat(this.boat, this.conditions, this.random);
      const measurement = this.gps.measurePosition(this.boat.position, this.sky);
      if (second % this.state.settings.intervalS !== 0) continue;
      const { accuracyM } = measurement;
      this.dispatch({
        type: 'fix',
        fix: { ...applyOffset(ANCHOR, measurement), accuracyM, t: this.wallMs },
      });
    }
  }

  /** Turns the wind by one degree a minute. */
  veerWind(degrees: number) {
    for (let minute = 0; minute < degrees; minute++) {
      this.runMinutes(1, { downwindDeg: this.conditions.downwindDeg + 1 });
    }
  }

  /** Runs minute by minute until `kind` has rung, for at most four hours. */
  runUntilRing(kind: string, changes: Partial<BoatConditions> = {}) {
    for (let minute = 0; minute < 240 && !this.getRingKinds().includes(kind); minute++) {
      this.runMinutes(1, changes);
    }
  }

  adjustSetup(changes: Partial<AnchorSetup>) {
    this.dispatch({ type: 'adjust', setup: { ...this.state.setup, ...changes } });
  }

  getRingKinds() {
    return this.rings.map((ring) => ring.split('@')[0]);
  }
}
