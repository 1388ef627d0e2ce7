import { StyleSheet, View } from 'react-native';

import type { Viewport } from '@core/chart/camera';
import type { ChartPalette } from '@core/chart/chartPalette';
import type { MapView } from '@core/settings/settings';
import type { BaseMap } from '@ports/baseMap';

interface BaseMapLayerProps {
  baseMap: BaseMap;
  viewport: Viewport;
  view: MapView;
  palette: ChartPalette;
}

/** Where blend modes are unsupported the tint is opaque, which hides the tiles but no shape. */
export function BaseMapLayer({ baseMap, viewport, view, palette }: BaseMapLayerProps) {
  return (
    <View aria-hidden style={styles.layer}>
      <baseMap.Tiles viewport={viewport} view={view} backgroundColor={palette.water} />
      {palette.tileTint && <View style={[styles.tint, { backgroundColor: palette.tileTint }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, isolation: 'isolate', pointerEvents: 'none' },
  tint: { position: 'absolute', inset: 0, mixBlendMode: 'multiply' },
});
