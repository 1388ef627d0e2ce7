import type { Position } from '../geo/position';

/** A north-up view. `center` is at the centre of the viewport. */
export interface Camera {
  center: Position;
  metresPerPoint: number;
}
