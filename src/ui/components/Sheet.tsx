import { useIsFocused } from 'expo-router';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type ScrollView,
  type ScrollViewProps,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Divider, Text } from 'react-native-paper';

import { MAX_CONTENT_WIDTH, MAX_TEXT_SCALE, RADIUS, SPACING } from '../metrics';
import { usePalette } from '../theme';
import { HintedScrollView } from './HintedScrollView';
import { RoundButton } from './RoundButton';

/** Window height that the content leaves for the header, the footer and the view behind. */
const RESERVED_HEIGHT = 428;
const MIN_CONTENT_HEIGHT = 120;
const MAX_CONTENT_HEIGHT_RATIO = 0.35;
const SWIPE_DISTANCE = 16;

interface SheetProps {
  title: string;
  subtitle?: ReactNode;
  closeLabel: string;
  /** Called by the close button and by Android's Back button. */
  onClose: () => void;
  /** Stays visible while the content scrolls or is collapsed. */
  footer: ReactNode;
  children?: ReactNode;
}

type MeasurableView = Pick<View, 'measureLayout'>;

const ScrollIntoViewContext = createContext<(view: MeasurableView | null) => void>(() => {});

function useScrollIntoView() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ top: 0, height: 0 });

  const scrollIntoView = useCallback((view: MeasurableView | null) => {
    if (!contentRef.current) return;
    view?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = Math.min(top, top + height + SPACING.sm - viewportRef.current.height);
      if (y > viewportRef.current.top) scrollRef.current?.scrollTo({ y });
    });
  }, []);

  // The keyboard can shrink the scroll view after the system has scrolled to the focused input.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollIntoView(TextInput.State.currentlyFocusedInput()),
    );
    return () => subscription.remove();
  }, [scrollIntoView]);

  const scrollProps: ScrollViewProps = {
    onLayout: ({ nativeEvent }) => {
      viewportRef.current.height = nativeEvent.layout.height;
      // On Android the scroll view shrinks after `keyboardDidShow`.
      if (Keyboard.isVisible()) scrollIntoView(TextInput.State.currentlyFocusedInput());
    },
    onScroll: ({ nativeEvent }) => {
      viewportRef.current.top = nativeEvent.contentOffset.y;
    },
  };
  return { scrollRef, contentRef, scrollProps, scrollIntoView };
}

/** Subscribes once per focus, so that a dialog or alarm that opens later takes precedence. */
function useAndroidBackButton(onPress: () => void): void {
  const isFocused = useIsFocused();
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);
}

/** Scrolls the surrounding sheet to `children` when they appear or change size. */
export function ScrollIntoView({ children }: { children: ReactNode }) {
  const scrollIntoView = useContext(ScrollIntoViewContext);
  const viewRef = useRef<View>(null);
  return (
    <View ref={viewRef} onLayout={() => scrollIntoView(viewRef.current)}>
      {children}
    </View>
  );
}

/**
 * A non-modal bottom sheet. It takes part in its parent's column layout and shrinks with it, so a
 * surrounding `KeyboardAvoidingView` keeps the footer above the keyboard.
 */
export function Sheet({ title, subtitle, closeLabel, onClose, footer, children }: SheetProps) {
  const palette = usePalette();
  const windowHeight = useWindowDimensions().height;
  const [isExpanded, setIsExpanded] = useState(true);
  const { scrollRef, contentRef, scrollProps, scrollIntoView } = useScrollIntoView();
  const hasContent = children !== undefined;
  const maxHeight = Math.max(
    MIN_CONTENT_HEIGHT,
    Math.min(windowHeight - RESERVED_HEIGHT, windowHeight * MAX_CONTENT_HEIGHT_RATIO),
  );
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationY }) => setIsExpanded(translationY < 0));

  function closeSheet() {
    // The keyboard would cover a confirmation dialog.
    Keyboard.dismiss();
    onClose();
  }

  useAndroidBackButton(closeSheet);

  return (
    <View
      role="dialog"
      aria-label={title}
      style={[styles.sheet, { backgroundColor: palette.surface, borderColor: palette.divider }]}
    >
      <GestureDetector gesture={swipe}>
        <View collapsable={false} style={styles.header}>
          <View style={styles.titles}>
            <Text
              role="heading"
              variant="titleMedium"
              maxFontSizeMultiplier={MAX_TEXT_SCALE.pinned}
            >
              {title}
            </Text>
            {subtitle}
          </View>
          {hasContent && (
            <RoundButton
              isPlain
              icon={isExpanded ? 'chevron-down' : 'chevron-up'}
              label={isExpanded ? 'Hide the fields' : 'Show the fields'}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
          <RoundButton isPlain icon="close" label={closeLabel} onPress={closeSheet} />
        </View>
      </GestureDetector>
      {hasContent && isExpanded && (
        <HintedScrollView
          ref={scrollRef}
          {...scrollProps}
          keyboardShouldPersistTaps="handled"
          style={[styles.scrollView, { maxHeight, borderColor: palette.divider }]}
        >
          <View ref={contentRef} collapsable={false}>
            <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
          </View>
        </HintedScrollView>
      )}
      <Divider />
      <View style={styles.footer}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    paddingLeft: SPACING.lg,
  },
  titles: { flex: 1 },
  scrollView: { borderTopWidth: StyleSheet.hairlineWidth },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
