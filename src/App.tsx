/** The whole app, on whatever devices its entry point hands in. */
import { useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import ErrorBoundary from './components/common/ErrorBoundary';
import TouchGuard from './components/common/TouchGuard';
import { DevicesContext } from './hooks/common/useDevices';
import { GpsContext } from './hooks/common/useGps';
import Root from './navigation/Root';
import { shareGps } from './services/shareGps';
import { openStore } from './store';
import { overlaysCleared } from './store/overlaySlice';
import { palette } from './theme';
import type { Devices } from './types/devices';

export default function App({ devices }: { devices: Devices }) {
  const [gps] = useState(() => shareGps(devices));
  const [store] = useState(() => openStore(devices));

  return (
    <GestureHandlerRootView style={styles.app}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <DevicesContext value={devices}>
          <Provider store={store}>
            <TouchGuard clock={devices.clock}>
              <ErrorBoundary onRetry={() => store.dispatch(overlaysCleared())}>
                <GpsContext value={gps}>
                  <Root />
                </GpsContext>
              </ErrorBoundary>
            </TouchGuard>
          </Provider>
        </DevicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, backgroundColor: palette.page },
});
