import { useState } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { projectPosition, unprojectPoint, type Viewport } from '@core/chart/camera';
import { getDestination } from '@core/geo/geodesy';
import type { Position } from '@core/geo/position';
import { Icon } from '@ui/components/Icon';
import { RADIUS, TOUCH_TARGET } from '@ui/metrics';
import { usePalette } from '@ui/theme';

const KNOB_SIZES = { pin: 36, vertex: 22, midpoint: 18 };
const MIN_DRAG_DISTANCE = 3;
const NUDGE_DISTANCE_M = 2;
/** Screen reader users move a handle with these actions. */
const NUDGE_ACTIONS = [
  { name: 'north', label: 'Move north', bearingDeg: 0 },
  { name: 'east', label: 'Move east', bearingDeg: 90 },
  { name: 'south', label: 'Move south', bearingDeg: 180 },
  { name: 'west', label: 'Move west', bearingDeg: 270 },
];

export interface ChartHandle {
  id: string;
  position: Position;
  /** The accessible name. */
  label: string;
  kind: 'pin' | 'vertex' | 'midpoint';
  isSelected?: boolean;
  onDrag?: (position: Position) => void;
  onDragEnd?: (position: Position) => void;
  onPress?: () => void;
}

interface DragHandleProps {
  handle: ChartHandle;
  viewport: Viewport;
  onTouchChange: (isTouched: boolean) => void;
}

export function DragHandle({ handle, viewport, onTouchChange }: DragHandleProps) {
  const palette = usePalette();
  const [isTouched, setIsTouched] = useState(false);
  const point = projectPosition(viewport, handle.position);
  /** From the finger's window coordinates to the handle's chart coordinates. */
  const grabOffset = useSharedValue({ x: 0, y: 0 });

  function getDraggedPosition(event: { absoluteX: number; absoluteY: number }): Position {
    const { x, y } = grabOffset.get();
    return unprojectPoint(viewport, { x: event.absoluteX + x, y: event.absoluteY + y });
  }

  function changeTouch(isNowTouched: boolean) {
    setIsTouched(isNowTouched);
    onTouchChange(isNowTouched);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const nudge = NUDGE_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (!nudge) return handle.onPress?.();
    const position = getDestination(handle.position, nudge.bearingDeg, NUDGE_DISTANCE_M);
    handle.onDrag?.(position);
    handle.onDragEnd?.(position);
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin(({ absoluteX, absoluteY }) => {
      grabOffset.set({ x: point.x - absoluteX, y: point.y - absoluteY });
      setIsTouched(true);
    })
    .onStart(() => changeTouch(true))
    .onUpdate((event) => handle.onDrag?.(getDraggedPosition(event)))
    .onEnd((event) => handle.onDragEnd?.(getDraggedPosition(event)))
    .onFinalize(() => changeTouch(false));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(() => handle.onPress?.());

  const isMidpoint = handle.kind === 'midpoint';
  const knobStyle = {
    width: KNOB_SIZES[handle.kind],
    height: KNOB_SIZES[handle.kind],
    backgroundColor: isMidpoint ? palette.surface : palette.accent,
    borderColor: isMidpoint ? palette.outline : palette.onAccent,
  };
  const isHighlighted = isTouched || !!handle.isSelected;
  const haloOpacity = isHighlighted ? 0.5 : 0.25;
  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessible
        role="button"
        aria-label={handle.label}
        accessibilityState={{ selected: handle.isSelected }}
        accessibilityActions={[{ name: 'activate' }, ...NUDGE_ACTIONS]}
        onAccessibilityAction={handleAccessibilityAction}
        style={[styles.target, { left: point.x, top: point.y }]}
      >
        {(isHighlighted || handle.kind === 'pin') && (
          <View style={[styles.halo, { backgroundColor: palette.accent, opacity: haloOpacity }]} />
        )}
        <View style={[styles.knob, knobStyle]}>
          {handle.kind === 'pin' && <Icon name="anchor" size={22} color={palette.onAccent} />}
          {isMidpoint && <Icon name="plus" size={14} />}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: TOUCH_TARGET.regular,
    height: TOUCH_TARGET.regular,
    marginLeft: -TOUCH_TARGET.regular / 2,
    marginTop: -TOUCH_TARGET.regular / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: { position: 'absolute', inset: 0, borderRadius: RADIUS.pill },
  knob: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
  },
});
