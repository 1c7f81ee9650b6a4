import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppSnackbar } from './src/components/AppSnackbar.js';
import { AppThemeProvider } from './src/components/AppThemeProvider.js';
import { ErrorBoundary } from './src/components/ErrorBoundary.js';
import { ModalBackground } from './src/components/ModalBackground.js';
import { useLaunch } from './src/hooks/useLaunch.js';
import { usePeriodicRefresh } from './src/hooks/usePeriodicRefresh.js';
import { ServicesContext } from './src/hooks/useServices.js';
import { StoresContext, useSnackbarStore } from './src/hooks/useStores.js';
import { RootNavigator } from './src/navigation/RootNavigator.js';
import { createStores } from './src/state/createStores.js';

preventAutoHideAsync();

function SnackbarHost() {
  const message = useSnackbarStore((state) => state.message);
  return message && <AppSnackbar key={message} message={message} />;
}

function AppContent({ services }) {
  const [stores] = useState(() => createStores(services));
  const isReady = useLaunch(stores);
  usePeriodicRefresh(stores);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <AppThemeProvider>
          <ModalBackground>
            <RootNavigator />
          </ModalBackground>
          <SnackbarHost />
        </AppThemeProvider>
      </StoresContext>
    </ServicesContext>
  );
}

/** @param {{ services: import('./src/services/deviceServices.js').Services }} props */
export function App({ services }) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ErrorBoundary onError={hideSplashScreen}>
        <AppContent services={services} />
      </ErrorBoundary>
    </SafeAreaProvider>
  );
}
