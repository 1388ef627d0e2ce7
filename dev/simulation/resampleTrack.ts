import { getOffset } from '@core/geo/geodesy';
import type { Position } from '@core/geo/position';
import type { Fix } from '@core/watch/fix';

import type { Measurement } from './gpsModel';

/** Yields a recorded track as one offset from `anchor` per second, interpolating between fixes. */
export function* resampleTrack(fixes: Fix[], anchor: Position): Generator<Measurement, undefined> {
  let timeMs = fixes[0]?.t ?? 0;
  for (const [index, fromFix] of fixes.entries()) {
    const toFix = fixes[index + 1] ?? { ...fromFix, t: timeMs + 1000 };
    const from = getOffset(anchor, fromFix);
    const to = getOffset(anchor, toFix);
    for (; timeMs < toFix.t; timeMs += 1000) {
      const fraction = (timeMs - fromFix.t) / (toFix.t - fromFix.t);
      yield {
        eastM: from.eastM + (to.eastM - from.eastM) * fraction,
        northM: from.northM + (to.northM - from.northM) * fraction,
        accuracyM: fromFix.accuracyM,
      };
    }
  }
}
