import { registerRootComponent } from 'expo';
import { createElement } from 'react';

// Imported before the router: the system can start this bundle without a screen, and the location
// task, the notification handlers and the stored watch must not depend on any screen module.
import { services } from './services';

import { AppRoot } from '@features/shell/AppRoot';

registerRootComponent(function App() {
  return createElement(AppRoot, { services });
});
