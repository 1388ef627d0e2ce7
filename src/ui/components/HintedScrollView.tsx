import { useRef, useState, type Ref } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { RADIUS, SPACING } from '../metrics';
import { usePalette } from '../theme';
import { Icon } from './Icon';

/** Hidden content shorter than this is only padding. */
const MIN_HIDDEN_HEIGHT = SPACING.lg;

interface HintedScrollViewProps extends Omit<ScrollViewProps, 'onContentSizeChange'> {
  ref?: Ref<ScrollView>;
}

/** Shows a chevron while content is hidden below. Scroll bars appear only during a scroll. */
export function HintedScrollView({
  style,
  onLayout,
  onScroll,
  ...scrollProps
}: HintedScrollViewProps) {
  const palette = usePalette();
  const metricsRef = useRef({ contentHeight: 0, viewportHeight: Infinity, offset: 0 });
  const [hasHiddenContent, setHasHiddenContent] = useState(false);

  function updateMetrics(patch: Partial<typeof metricsRef.current>) {
    metricsRef.current = { ...metricsRef.current, ...patch };
    const { contentHeight, viewportHeight, offset } = metricsRef.current;
    setHasHiddenContent(contentHeight - viewportHeight - offset > MIN_HIDDEN_HEIGHT);
  }

  return (
    <View style={[styles.container, style]}>
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        {...scrollProps}
        onContentSizeChange={(_width, contentHeight) => updateMetrics({ contentHeight })}
        onLayout={(event) => {
          updateMetrics({ viewportHeight: event.nativeEvent.layout.height });
          onLayout?.(event);
        }}
        onScroll={(event) => {
          updateMetrics({ offset: event.nativeEvent.contentOffset.y });
          onScroll?.(event);
        }}
      />
      {hasHiddenContent && (
        <View
          testID="scroll-hint"
          style={[styles.hint, { backgroundColor: palette.surfaceRaised }]}
        >
          <Icon name="chevron-down" size={16} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
  hint: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    borderTopLeftRadius: RADIUS.control,
    borderTopRightRadius: RADIUS.control,
    pointerEvents: 'none',
  },
});
