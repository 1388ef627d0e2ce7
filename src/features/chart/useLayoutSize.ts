import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@core/chart/camera';

/** `size` is null until the first layout, and keeps its value while the view is hidden. */
export function useLayoutSize() {
  const [size, setSize] = useState<Size | null>(null);
  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) setSize({ width, height });
  }
  return { size, handleLayout };
}
