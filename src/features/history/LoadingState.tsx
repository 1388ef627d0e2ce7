import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

export function LoadingState({ label }: { label: string }) {
  return <ActivityIndicator size="large" aria-label={label} style={styles.indicator} />;
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1 },
});
