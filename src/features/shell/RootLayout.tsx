import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';

import { useServices, useServiceState, useSettings } from '@state/servicesContext';
import { FONT_ASSETS } from '@ui/fonts';

import { AlarmOverlay } from '../alarm/AlarmOverlay';
import { WelcomeScreen } from '../welcome/WelcomeScreen';
import { AppThemeProvider } from './AppThemeProvider';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { renderScreenLayout } from './screenLayout';

/** From iOS 26 a swipe to the right anywhere goes back by default, which competes with charts. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

void SplashScreen.preventAutoHideAsync();

function useIsAppReady(): boolean {
  const { loaded } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isStateLoaded, setIsStateLoaded] = useState(false);
  useEffect(() => {
    void loaded.finally(() => setIsStateLoaded(true));
  }, [loaded]);
  return isStateLoaded && (areFontsLoaded || fontError !== null);
}

/**
 * Everything that an alarm covers, dialogs included. Welcome replaces the navigator instead of
 * being a route, so a deep link that started the app opens once Welcome is complete.
 */
function AppScreens() {
  const { hasCompletedWelcome } = useSettings();
  const isCovered = useServiceState(useServices().outputs.store, ({ alerts }) => alerts.length > 0);
  return (
    <View role="main" aria-hidden={isCovered} collapsable={false} style={styles.screens}>
      <ScreenErrorBoundary>
        <Portal.Host>
          {hasCompletedWelcome ? (
            <Stack screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout} />
          ) : (
            <WelcomeScreen />
          )}
        </Portal.Host>
      </ScreenErrorBoundary>
    </View>
  );
}

export function RootLayout() {
  const isReady = useIsAppReady();
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <AppThemeProvider>
        <AppScreens />
        <AlarmOverlay />
      </AppThemeProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
