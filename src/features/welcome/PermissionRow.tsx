import { StyleSheet, View } from 'react-native';

import type { Permission } from '@core/readiness/permissions';
import { Notice } from '@ui/components/Notice';
import { Row } from '@ui/components/Row';
import { SPACING } from '@ui/metrics';
import { usePalette } from '@ui/theme';

import { PERMISSION_TEXTS } from './permissionTexts';

interface PermissionRowProps {
  permission: Permission;
  wasRequested: boolean;
  onRetry: () => void;
}

export function PermissionRow({ permission, wasRequested, onRetry }: PermissionRowProps) {
  const palette = usePalette();
  const { icon, title, reason, refusalMessage } = PERMISSION_TEXTS[permission.id];
  if (permission.isGranted) {
    return <Row icon="check-circle" iconColor={palette.safe} title={title} description="Allowed" />;
  }
  return (
    <View>
      <Row icon={icon} iconColor={palette.primary} title={title} description={reason} />
      {wasRequested && (
        <View style={styles.refusal}>
          <Notice message={refusalMessage} action={{ label: 'Try again', onPress: onRetry }} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  refusal: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
});
