import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';

import { usePalette } from '@ui/theme';

export function Hint({ children }: { children: ReactNode }) {
  const palette = usePalette();
  return (
    <Text variant="bodyMedium" style={{ color: palette.textMuted }}>
      {children}
    </Text>
  );
}
