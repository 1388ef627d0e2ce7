import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { useServices, useServiceState } from '@state/servicesContext';

import { AnchorActions } from '../anchor/AnchorActions';
import { AnchorSheet } from '../anchor/AnchorSheet';
import { DraftNotices } from '../anchor/DraftNotices';
import { ReadinessButton } from '../readiness/ReadinessButton';
import { ReadinessNotice } from '../readiness/ReadinessNotice';

export function WatchScreen() {
  const draft = useServiceState(useServices().anchorDraft.store, (state) => state.draft);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={styles.fill}>
        {draft ? <DraftNotices draft={draft} /> : <ReadinessNotice />}
        <ReadinessButton />
      </View>
      {draft ? <AnchorSheet /> : <AnchorActions />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
