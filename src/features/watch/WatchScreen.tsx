import { useRef, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices, useServiceState } from '@state/servicesContext';
import { HintedScrollView } from '@ui/components/HintedScrollView';
import { MAX_CONTENT_WIDTH, SPACING, TOUCH_TARGET } from '@ui/metrics';

import { AnchorActions } from '../anchor/AnchorActions';
import { AnchorSheet } from '../anchor/AnchorSheet';
import { DraftNotices } from '../anchor/DraftNotices';
import { DraftRail } from '../anchor/DraftRail';
import { useDraftChartProps } from '../anchor/useDraftChartProps';
import { useLiveScene } from '../anchor/useLiveScene';
import { Chart, type ChartController, type ChartProps } from '../chart/Chart';
import { useLayoutSize } from '../chart/useLayoutSize';
import { CrewNotices } from '../crew/CrewNotices';
import { useFollowedBoatName } from '../crew/followHooks';
import { FollowStatusCard } from '../crew/FollowStatusCard';
import { WatchingBanner } from '../crew/WatchingBanner';
import { ReadinessButton } from '../readiness/ReadinessButton';
import { ReadinessNotice } from '../readiness/ReadinessNotice';
import { ShareButton } from '../share/ShareButton';
import { WatchHeader } from './WatchHeader';
import { WatchNotices } from './WatchNotices';
import { WatchRail } from './WatchRail';

const RAIL_WIDTH = TOUCH_TARGET.regular + SPACING.md;

function WatchFooter() {
  const boatName = useFollowedBoatName();
  return boatName ? <FollowStatusCard boatName={boatName} /> : <AnchorActions />;
}

/** Subscribes to the watch itself, so that a fix does not render the rest of the screen. */
function LiveChart(props: Omit<ChartProps, 'scene'>) {
  const sceneProps = useDraftChartProps(useLiveScene());
  return <Chart {...props} {...sceneProps} />;
}

export function WatchScreen() {
  const followedBoatName = useFollowedBoatName();
  const isEditing = useServiceState(useServices().anchorDraft.store, ({ draft }) => draft !== null);
  const isOwner = useServiceState(useServices().boat.store, (state) => state.isOwner);
  const chartRef = useRef<ChartController>(null);
  const [showHeatmap, setShowHeatmap] = useState(false);
  const safeAreaTop = useSafeAreaInsets().top;
  const header = useLayoutSize();
  const footer = useLayoutSize();
  const insets = {
    top: safeAreaTop + (header.size?.height ?? 0),
    right: isEditing ? 0 : RAIL_WIDTH,
    bottom: footer.size?.height ?? 0,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={styles.fill}>
        <View style={StyleSheet.absoluteFill}>
          <LiveChart
            ref={chartRef}
            insets={insets}
            showHeatmap={showHeatmap && !isEditing}
            onPress={() => Keyboard.dismiss()}
          />
        </View>
        <HintedScrollView
          onLayout={header.handleLayout}
          style={[styles.header, { marginTop: safeAreaTop }]}
          contentContainerStyle={styles.headerContent}
        >
          {isEditing ? (
            <DraftNotices />
          ) : (
            <>
              {followedBoatName && <WatchingBanner boatName={followedBoatName} />}
              <WatchHeader />
              <ReadinessNotice />
              <CrewNotices />
              <WatchNotices />
            </>
          )}
        </HintedScrollView>
        <View style={styles.railArea}>
          {isEditing ? (
            <DraftRail chartRef={chartRef} />
          ) : (
            <WatchRail
              chartRef={chartRef}
              showHeatmap={showHeatmap}
              onToggleHeatmap={() => setShowHeatmap(!showHeatmap)}
            >
              <ReadinessButton />
              {(!followedBoatName || isOwner) && <ShareButton />}
            </WatchRail>
          )}
        </View>
        <View onLayout={footer.handleLayout} style={styles.footer}>
          {isEditing ? <AnchorSheet /> : <WatchFooter />}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    maxHeight: '50%',
  },
  headerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
  railArea: {
    flex: 1,
    overflow: 'hidden',
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    pointerEvents: 'box-none',
  },
  footer: { flexShrink: 1, pointerEvents: 'box-none' },
});
