import type { ComponentType } from 'react';

import type { Camera } from '@core/chart/camera';
import type { MapView } from '@core/settings/settings';

export interface BaseMapProps {
  camera: Camera;
  view: MapView;
}

/** Map tiles under the chart's shapes. It fills its parent and handles no gestures. */
export type BaseMap = ComponentType<BaseMapProps>;
