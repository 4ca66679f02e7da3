import { once } from 'es-toolkit/function/once';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AppErrorBoundary } from './src/components/common/AppErrorBoundary';
import { UiProviders } from './src/components/common/UiProviders';
import { ServicesContext } from './src/context/ServicesContext';
import { Index } from './src/Index';
import { useDeepLinks } from './src/navigations/useDeepLinks';
import { selectBrand } from './src/reducers/publicSettings.reducer';
import type { AppServices } from './src/services/AppServices';
import { createAppStore } from './src/store/createAppStore';
import { useAppFonts } from './src/theme/useAppFonts';

void SplashScreen.preventAutoHideAsync();

/** Android mounts `App` again for each new activity, as after a change of text size. */
const getStore = once(createAppStore);

export function App({ services }: { services: AppServices }): ReactElement | null {
  const store = getStore(services);
  const areFontsReady = useAppFonts();
  // Without the stored brand, the first frames would show the default colours.
  const isBrandRestored = useSyncExternalStore(
    useCallback((onChange) => store.subscribe(onChange), [store]),
    () => selectBrand(store.getState()) !== undefined,
  );
  const isReady = areFontsReady && isBrandRestored;
  useDeepLinks(services.config.linkBaseUrl, store.dispatch);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style="light" />
          <UiProviders>
            <AppErrorBoundary>
              <Index />
            </AppErrorBoundary>
          </UiProviders>
        </SafeAreaProvider>
      </Provider>
    </ServicesContext>
  );
}
