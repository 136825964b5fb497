import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { CrashBoundary } from '@/components/feedback/CrashBoundary';
import { ServicesContext } from '@/hooks/useServices';
import { i18n } from '@/i18n';
import { AppNavigation } from '@/navigation/AppNavigation';
import type { Services } from '@/services/Services';
import { createAppStore } from '@/store/createAppStore';
import { subscribeToDevice } from '@/store/device/deviceThunks';
import { launchApp, type LaunchResult } from '@/store/launchApp';
import { colors } from '@/theme';
import { fontAssets } from '@/theme/fontAssets';

interface AppProps {
  services: Services;
}

/** Owns the store. Renders nothing, behind the splash, until the fonts and journal have loaded. */
function AppLoader({ services }: AppProps): ReactElement | null {
  const [store] = useState(() => createAppStore(services));
  const [launchResult, setLaunchResult] = useState<LaunchResult | null>(null);
  const [hasFonts, fontError] = useFonts(fontAssets);

  useEffect(() => {
    void store.dispatch(launchApp()).then(setLaunchResult);
    return store.dispatch(subscribeToDevice());
  }, [store]);

  if (launchResult === null || !(hasFonts || fontError)) {
    return null;
  }
  return (
    <StoreProvider store={store}>
      <AppNavigation draft={launchResult.draft} onReady={services.lifecycle.hideSplash} />
    </StoreProvider>
  );
}

export function App({ services }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <ServicesContext value={services}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <CrashBoundary onCrash={services.lifecycle.hideSplash}>
                <AppLoader services={services} />
              </CrashBoundary>
            </KeyboardProvider>
          </SafeAreaProvider>
        </I18nextProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.canvas },
});
