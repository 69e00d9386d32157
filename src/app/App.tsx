import type {FC} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import {i18n} from '../shared/config';
import {ServicesContext, type AppServices} from '../shared/services';
import {SnackbarProvider, SystemTheme} from '../shared/ui';
import {RootNavigator} from './navigation/RootNavigator';
import {CrashBoundary} from './providers/CrashBoundary';
import {SessionProvider} from './providers/SessionProvider';
import {useDeviceSignals} from './sync/useDeviceSignals';

interface AppProps {
  services: AppServices;
}

export const App: FC<AppProps> = ({services}) => {
  useDeviceSignals(services.network);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <I18nextProvider i18n={i18n}>
            <SystemTheme>
              <SnackbarProvider>
                <SessionProvider>
                  <CrashBoundary>
                    <RootNavigator />
                  </CrashBoundary>
                </SessionProvider>
              </SnackbarProvider>
            </SystemTheme>
          </I18nextProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
