import { useImperativeHandle, useState, type Ref } from 'react';

import {
  getUncoveredCenter,
  panCamera,
  zoomCamera,
  type Camera,
  type Insets,
  type Point,
  type Size,
  type Viewport,
} from '@core/chart/camera';

const ZOOM_STEP_FACTOR = 2;

export interface ChartController {
  zoomIn(): void;
  zoomOut(): void;
  /** Returns to the camera that follows the circle and the boat. */
  recenter(): void;
}

interface CameraOptions {
  fittedCamera: Camera;
  size: Size;
  insets: Insets;
  /** A change of this value discards the user's pan and zoom. */
  resetKey: string;
  controllerRef?: Ref<ChartController>;
}

/** Follows `fittedCamera` until the user pans or zooms. */
export function useChartCamera({
  fittedCamera,
  size,
  insets,
  resetKey,
  controllerRef,
}: CameraOptions) {
  const [manualCamera, setManualCamera] = useState<Camera | null>(null);
  const [lockedCamera, setLockedCamera] = useState<Camera | null>(null);
  const [previousResetKey, setPreviousResetKey] = useState(resetKey);
  if (resetKey !== previousResetKey) {
    setPreviousResetKey(resetKey);
    setManualCamera(null);
    setLockedCamera(null);
  }
  const camera = manualCamera ?? lockedCamera ?? fittedCamera;
  const viewport: Viewport = { ...camera, ...size };

  function panBy(translation: Point) {
    setManualCamera((current) => panCamera(current ?? camera, translation));
  }

  function zoomBy(factor: number, focus = getUncoveredCenter(size, insets)) {
    setManualCamera((current) => zoomCamera({ ...(current ?? camera), ...size }, factor, focus));
  }

  /** While a handle is dragged, a refit would move the chart under the finger. */
  function setLocked(isLocked: boolean) {
    setLockedCamera(isLocked ? camera : null);
  }

  useImperativeHandle(controllerRef, () => ({
    zoomIn: () => zoomBy(ZOOM_STEP_FACTOR),
    zoomOut: () => zoomBy(1 / ZOOM_STEP_FACTOR),
    recenter: () => {
      setManualCamera(null);
      setLockedCamera(null);
    },
  }));

  return { viewport, panBy, zoomBy, setLocked };
}
