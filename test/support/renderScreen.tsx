import { render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';

import { ServicesContext } from '@state/servicesContext';
import { THEMES } from '@ui/theme';

/** Renders `element` with the providers of the root layout. */
export function renderScreen(element, services) {
  return render(
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <PaperProvider theme={THEMES.day}>{element}</PaperProvider>
      </GestureHandlerRootView>
    </ServicesContext>,
  );
}
