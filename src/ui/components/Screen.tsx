import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, MAX_TEXT_SCALE, SPACING, TOUCH_TARGET } from '../metrics';
import { usePalette } from '../theme';
import { RoundButton } from './RoundButton';

const TAB_SCREEN_EDGES: Edge[] = ['top', 'left', 'right'];

interface ScreenProps {
  title: string;
  /** A tab has no back button, and the tab bar covers its bottom inset. */
  isTab?: boolean;
  /** Pass false when `children` contain their own list. */
  isScrollable?: boolean;
  headerActions?: ReactNode;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A deep link opens a screen with no history behind it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Screen({
  title,
  isTab = false,
  isScrollable = true,
  headerActions,
  footer,
  children,
}: ScreenProps) {
  const palette = usePalette();
  return (
    <SafeAreaView
      edges={isTab ? TAB_SCREEN_EDGES : undefined}
      style={[styles.fill, { backgroundColor: palette.background }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.column, styles.header, isTab && styles.tabHeader]}>
          {!isTab && <RoundButton isPlain icon="arrow-left" label="Back" onPress={navigateBack} />}
          <Text
            role="heading"
            variant={isTab ? 'headlineMedium' : 'titleLarge'}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TEXT_SCALE.prominent}
            style={styles.fill}
          >
            {title}
          </Text>
          {headerActions}
        </View>
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, styles.content]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.fill]}>{children}</View>
        )}
        {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: TOUCH_TARGET.alarm,
    paddingHorizontal: SPACING.xs,
  },
  tabHeader: { paddingLeft: SPACING.lg },
  content: { flexGrow: 1, gap: SPACING.xl, padding: SPACING.lg, paddingTop: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
