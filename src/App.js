import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { BackgroundTasks } from './BackgroundTasks';
import { RootErrorBoundary, SheetHost, ToastHost } from './components';
import { StorageFaultBanner } from './features/library/StorageFaultBanner';
import { PreferencesProvider } from './features/preferences/PreferencesProvider';
import { UpgradeSheet } from './features/pro';
import { AppLayout } from './navigation/AppLayout';
import { NavigationProvider } from './navigation/NavigationProvider';
import { AppContext } from './stores/AppContext';
import { createStores } from './stores/createStores';

/** `services` holds every device capability; see docs/architecture.md. */
export function App({ services }) {
  const [context] = useState(() => ({
    services,
    stores: createStores(services),
  }));
  return (
    <AppContext value={context}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <PreferencesProvider>
            <RootErrorBoundary>
              <NavigationProvider>
                <SheetHost>
                  <StorageFaultBanner>
                    <AppLayout />
                  </StorageFaultBanner>
                  <UpgradeSheet />
                  <BackgroundTasks />
                </SheetHost>
              </NavigationProvider>
              <ToastHost />
            </RootErrorBoundary>
          </PreferencesProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
