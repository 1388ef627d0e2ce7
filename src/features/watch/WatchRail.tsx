import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '@features/chart/useLayoutSize';
import { RoundButton } from '@ui/components/RoundButton';
import { SPACING, TOUCH_TARGET } from '@ui/metrics';

import { ChartButtons, type ChartButtonsProps } from './ChartButtons';
import { useHasDisplayedWatch } from './useDisplayedWatch';

/** The chart's five buttons, the bunk view and two more. */
const FULL_RAIL_HEIGHT = 8 * TOUCH_TARGET.regular + 4 * SPACING.sm;

interface WatchRailProps extends ChartButtonsProps {
  /** Further round buttons. */
  children?: ReactNode;
}

/**
 * Round buttons down the right edge of the parent, which the rail fills. Where they do not fit, the
 * chart's buttons fold away behind one, and the rest wrap into a second column.
 */
export function WatchRail({ children, ...chartButtonsProps }: WatchRailProps) {
  const router = useRouter();
  const hasWatch = useHasDisplayedWatch();
  const { size, handleLayout } = useLayoutSize();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCompact = size !== null && size.height < FULL_RAIL_HEIGHT;
  return (
    <View onLayout={handleLayout} style={styles.rail}>
      {isCompact ? (
        <RoundButton
          icon="layers-outline"
          label="Chart tools"
          caption="Chart"
          isOn={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      ) : (
        <ChartButtons direction="column" {...chartButtonsProps} />
      )}
      {hasWatch && (
        <RoundButton
          icon="weather-night"
          label="Bunk view"
          caption="Bunk"
          onPress={() => router.push('/bunk')}
        />
      )}
      {children}
      {isCompact && isExpanded && (
        <View style={styles.expandedButtons}>
          <ChartButtons direction="row" {...chartButtonsProps} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: {
    flex: 1,
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  expandedButtons: { position: 'absolute', top: 0, right: TOUCH_TARGET.regular + SPACING.xs },
});
