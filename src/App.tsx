import './i18n';

import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { getStore } from './redux/store';
import { AppRoot } from './routes/AppRoot';
import type { AppServices } from './services/AppServices';
import { ServicesContext } from './services/ServicesContext';

export function App({ services }: { services: AppServices }): ReactElement {
  return (
    <ServicesContext value={services}>
      <StoreProvider store={getStore(services)}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <AppRoot />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}
