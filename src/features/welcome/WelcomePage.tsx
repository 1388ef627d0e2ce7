import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { HintedScrollView } from '@ui/components/HintedScrollView';
import { SPACING } from '@ui/metrics';
import { usePalette } from '@ui/theme';

export function WelcomePage({ footer, children }: { footer: ReactNode; children: ReactNode }) {
  return (
    <SafeAreaView style={[styles.page, { backgroundColor: usePalette().background }]}>
      <HintedScrollView style={styles.page} contentContainerStyle={[styles.column, styles.content]}>
        {children}
      </HintedScrollView>
      <View style={[styles.column, styles.footer]}>{footer}</View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  column: { width: '100%', maxWidth: 480, alignSelf: 'center', paddingHorizontal: SPACING.lg },
  content: { flexGrow: 1, gap: SPACING.lg, paddingTop: SPACING.xl, paddingBottom: SPACING.xs },
  footer: { gap: SPACING.xs, paddingVertical: SPACING.md },
});
