import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';

import { useServices } from '@state/servicesContext';
import { FONT_ASSETS } from '@ui/fonts';

import { AppThemeProvider } from './AppThemeProvider';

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

export function RootLayout() {
  const isReady = useIsAppReady();
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <AppThemeProvider>
        <Portal.Host>
          <Stack screenOptions={{ headerShown: false }} />
        </Portal.Host>
      </AppThemeProvider>
    </GestureHandlerRootView>
  );
}
