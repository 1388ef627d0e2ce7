import { useEffect, useRef, useState, type ReactNode } from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Divider, Text } from 'react-native-paper';

import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../metrics';
import { usePalette } from '../theme';
import { RoundButton } from './RoundButton';

/** Window height that the content leaves for the header, the footer and the view behind. */
const RESERVED_HEIGHT = 440;
const MIN_CONTENT_HEIGHT = 120;
const MAX_CONTENT_HEIGHT_RATIO = 0.35;
const SWIPE_DISTANCE = 16;

interface SheetProps {
  title: string;
  subtitle?: ReactNode;
  closeLabel: string;
  onClose: () => void;
  /** Stays visible while the content scrolls or is collapsed. */
  footer: ReactNode;
  children: ReactNode;
}

/** The keyboard can shrink the scroll view after the system has scrolled to the focused input. */
function useScrollToFocusedInput() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_, top) => {
        scrollRef.current?.scrollTo({ y: Math.max(0, top - SPACING.xxl) });
      });
    });
    return () => subscription.remove();
  }, []);
  return { scrollRef, contentRef };
}

/**
 * A non-modal bottom sheet. It takes part in its parent's column layout and shrinks with it, so a
 * surrounding `KeyboardAvoidingView` keeps the footer above the keyboard.
 */
export function Sheet({ title, subtitle, closeLabel, onClose, footer, children }: SheetProps) {
  const palette = usePalette();
  const windowHeight = useWindowDimensions().height;
  const [isExpanded, setIsExpanded] = useState(true);
  const { scrollRef, contentRef } = useScrollToFocusedInput();
  const maxHeight = Math.max(
    MIN_CONTENT_HEIGHT,
    Math.min(windowHeight - RESERVED_HEIGHT, windowHeight * MAX_CONTENT_HEIGHT_RATIO),
  );
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationY }) => setIsExpanded(translationY < 0));

  return (
    <View
      role="dialog"
      aria-label={title}
      style={[styles.sheet, { backgroundColor: palette.surface, borderColor: palette.divider }]}
    >
      <GestureDetector gesture={swipe}>
        <View collapsable={false} style={styles.header}>
          <View style={styles.titles}>
            <Text role="heading" variant="titleMedium" maxFontSizeMultiplier={1.3}>
              {title}
            </Text>
            {subtitle}
          </View>
          <RoundButton
            isPlain
            icon={isExpanded ? 'chevron-down' : 'chevron-up'}
            label={isExpanded ? 'Hide the fields' : 'Show the fields'}
            onPress={() => setIsExpanded(!isExpanded)}
          />
          <RoundButton isPlain icon="close" label={closeLabel} onPress={onClose} />
        </View>
      </GestureDetector>
      {isExpanded && (
        <ScrollView
          ref={scrollRef}
          persistentScrollbar
          keyboardShouldPersistTaps="handled"
          style={[styles.scrollView, { maxHeight, borderColor: palette.divider }]}
        >
          <View ref={contentRef} collapsable={false}>
            {children}
          </View>
        </ScrollView>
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
  scrollView: { flexGrow: 0, borderTopWidth: StyleSheet.hairlineWidth },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
