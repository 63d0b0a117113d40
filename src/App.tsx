import AsyncStorage from '@react-native-async-storage/async-storage';
import { useFonts } from 'expo-font';
import { type ReactElement, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { iconFontFile } from './components/Icon';
import { layout } from './components/layout';
import { ToastHost } from './components/toast';
import { onForegroundChange } from './device/appActivity';
import { onEachMinute } from './device/clock';
import { RootNavigator } from './navigation/RootNavigator';
import { AlertKeeper } from './shell/AlertKeeper';
import { Appearance } from './shell/Appearance';
import { CrashRecovery } from './shell/CrashRecovery';
import { StorageGate } from './shell/StorageGate';
import { StorageNotice } from './shell/StorageNotice';
import { openStore } from './state/store';
import { syncToday } from './state/today';
import { fontFiles } from './theme/fonts';

export function App(): ReactElement {
  const [store] = useState(() => openStore(AsyncStorage));
  const [fontsLoaded, fontError] = useFonts({ ...fontFiles, ...iconFontFile });

  useEffect(() => onEachMinute(() => store.dispatch(syncToday())), [store]);
  // The system may end an app in the background at any moment.
  useEffect(() => onForegroundChange(() => void store.flush()), [store]);

  return (
    <Provider store={store}>
      <GestureHandlerRootView style={layout.fill}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StorageGate ready={fontsLoaded || fontError !== null}>
            <Appearance>
              <CrashRecovery>
                <RootNavigator />
              </CrashRecovery>
              <ToastHost />
              <StorageNotice />
              <AlertKeeper />
            </Appearance>
          </StorageGate>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Provider>
  );
}
