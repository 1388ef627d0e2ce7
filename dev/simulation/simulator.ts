import { createStore } from 'zustand/vanilla';

import type { AnchorSetup } from '@core/anchor/anchorSetup';
import { getReachM, getSwingCircle } from '@core/anchor/swingCircle';
import { applyOffset, getOffset } from '@core/geo/geodesy';
import type { Fix } from '@core/watch/fix';
import type { Clock } from '@ports/time';

import { FakePhone } from '../phone/fakePhone';
import {
  createBoatState,
  DEFAULT_CONDITIONS,
  stepBoat,
  type BoatConditions,
  type BoatState,
} from './boatModel';
import { GpsModel, type Measurement, type Sky } from './gpsModel';
import { SIMULATION_ORIGIN } from './origin';
import { Random } from './random';

const STEP_MS = 1000;
/** Each yield lets promises settle and React render, which costs far more than a step. */
const STEPS_PER_YIELD = 30;
const ORIGIN_OFFSET = { eastM: 0, northM: 0 };

export interface SimulatorState {
  /** Simulated seconds per real second. At 0, ticks and fixes come only from `advanceTime`. */
  speed: number;
  /** Simulated time minus real time. */
  skewMs: number;
  sky: Sky | 'none';
  conditions: BoatConditions;
  /** Null until the simulated anchor is down. The boat holds station until then. */
  boat: BoatState | null;
  /** Replaces the boat and GPS models with an exact offset from `SIMULATION_ORIGIN`. */
  fixedMeasurement: Measurement | null;
}

/** Drives a fake phone from a simulated boat, one simulated second at a time. */
export class Simulator {
  readonly phone = new FakePhone();
  readonly store = createStore<SimulatorState>(() => ({
    speed: 1,
    skewMs: 0,
    sky: 'clear',
    conditions: DEFAULT_CONDITIONS,
    boat: null,
    fixedMeasurement: null,
  }));
  readonly clock: Clock = {
    read: () => {
      const { skewMs } = this.store.getState();
      return { wallMs: Date.now() + skewMs, monotonicMs: Math.round(performance.now()) + skewMs };
    },
  };
  private readonly random: Random;
  private readonly gps: GpsModel;
  private secondsSinceFix = Infinity;
  private track: Iterator<Measurement, undefined> | null = null;

  constructor(seed: number) {
    this.random = new Random(seed);
    this.gps = new GpsModel(this.random);
  }

  start(): void {
    setInterval(() => {
      const { speed } = this.store.getState();
      if (speed === 0) return;
      this.runStep();
      void this.advanceTime(speed - 1);
    }, STEP_MS);
  }

  async advanceTime(seconds: number): Promise<void> {
    for (let second = 0; second < seconds; second++) {
      this.store.setState(({ skewMs }) => ({ skewMs: skewMs + STEP_MS }));
      this.runStep();
      if (second % STEPS_PER_YIELD === 0) await Promise.resolve();
    }
  }

  /** Anchors the boat at the origin, as if the skipper had not opened the app yet. */
  dropAnchor(): void {
    const { conditions } = this.store.getState();
    this.store.setState({ boat: createBoatState(ORIGIN_OFFSET, conditions) });
  }

  /** Applies the rode of `setup`. A boat that is already anchored keeps its anchor and position. */
  anchorToSetup(setup: AnchorSetup): void {
    const { boat, conditions } = this.store.getState();
    const reachM = Math.min(getReachM(setup), getSwingCircle(setup).radiusM - conditions.phoneAftM);
    this.store.setState({
      conditions: { ...conditions, reachM },
      boat: boat ?? createBoatState(getOffset(SIMULATION_ORIGIN, setup.anchor), conditions),
    });
  }

  raiseAnchor(): void {
    if (this.track) this.store.setState({ fixedMeasurement: null });
    this.track = null;
    this.store.setState({ boat: null, conditions: DEFAULT_CONDITIONS });
  }

  /** Takes one measurement per simulated second from `track`, and then holds the last one. */
  playTrack(track: Iterator<Measurement, undefined>): void {
    this.track = track;
  }

  private runStep(): void {
    const { boat, conditions } = this.store.getState();
    if (boat) this.store.setState({ boat: stepBoat(boat, conditions, this.random) });
    const trackMeasurement = this.track?.next().value;
    if (trackMeasurement) this.store.setState({ fixedMeasurement: trackMeasurement });
    this.deliverFix(this.measureFix());
    this.phone.ticks.emit();
  }

  private measureFix(): Fix | null {
    const { sky, boat, fixedMeasurement } = this.store.getState();
    if (sky === 'none') return null;
    const measurement =
      fixedMeasurement ?? this.gps.measurePosition(boat?.position ?? ORIGIN_OFFSET, sky);
    return {
      ...applyOffset(SIMULATION_ORIGIN, measurement),
      accuracyM: measurement.accuracyM,
      t: this.clock.read().wallMs,
    };
  }

  private deliverFix(fix: Fix | null): void {
    const { checks } = this.phone.conditions.getState();
    const { locationRequest } = this.phone.outputs.getState();
    this.secondsSinceFix += 1;
    if (!fix || !locationRequest || !checks.location || !checks.locationServices) return;
    if (this.secondsSinceFix < locationRequest.intervalS) return;
    this.secondsSinceFix = 0;
    this.phone.fixes.emit([fix]);
  }
}
