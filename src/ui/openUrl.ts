import { Linking } from 'react-native';

import { runGuarded } from '@core/runtime/runGuarded';

/** Opens `url` in another app. `Linking.openURL` rejects when no installed app handles it. */
export function openUrl(url: string): void {
  void runGuarded('Linking.openURL', () => Linking.openURL(url));
}
