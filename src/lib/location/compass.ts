import { watchHeadingAsync } from 'expo-location';

import type { Compass } from '@ports/location';

export const compass: Compass = {
  subscribe(listener) {
    let isSubscribed = true;
    function reportHeading(headingDeg: number | null) {
      if (isSubscribed) listener(headingDeg);
    }

    // `trueHeading` is -1 without a position. Android can report other negative angles near north.
    const subscription = watchHeadingAsync(
      ({ trueHeading }) => reportHeading(trueHeading === -1 ? null : (trueHeading + 360) % 360),
      () => reportHeading(null),
    ).catch(() => reportHeading(null));

    return () => {
      isSubscribed = false;
      void subscription.then((opened) => opened?.remove());
    };
  },
};
