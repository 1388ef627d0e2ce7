import { Gesture } from 'react-native-gesture-handler';

import type { Point } from '@core/chart/camera';

interface ChartGestureHandlers {
  panBy: (translation: Point) => void;
  zoomBy: (factor: number, focus: Point) => void;
  onTap: (point: Point) => void;
}

/** The handlers run on the JavaScript thread, where one camera moves both shapes and tiles. */
export function createChartGesture({ panBy, zoomBy, onTap }: ChartGestureHandlers) {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => panBy({ x: changeX, y: changeY }));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) => zoomBy(scaleChange, { x: focalX, y: focalY }));
  const tap = Gesture.Tap().runOnJS(true).onStart(onTap);
  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
}
