import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { StoredAppearanceProvider } from './src/context/AppearanceProvider';
import { ConfirmationProvider } from './src/context/ConfirmationContext';
import { DeviceNoticeToasts } from './src/context/DeviceNoticeToasts';
import { DeviceProvider } from './src/context/DeviceProvider';
import { InvitationLinkProvider } from './src/context/InvitationLinkContext';
import { ToastProvider } from './src/context/ToastContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import { AppErrorBoundary } from './src/screens/failure/AppErrorBoundary';
import { StartupErrorScreen } from './src/screens/failure/StartupErrorScreen';
import { EntryQueueProvider } from './src/screens/items/EntryQueueContext';
import type { DeviceServices } from './src/services/types';

export function App({ services }: { services: DeviceServices }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DeviceProvider
          services={services}
          renderStartupError={(retryStartup) => <StartupErrorScreen onRetry={retryStartup} />}
        >
          <StoredAppearanceProvider>
            <ToastProvider>
              <DeviceNoticeToasts />
              <ConfirmationProvider>
                <InvitationLinkProvider>
                  <AppErrorBoundary>
                    <EntryQueueProvider>
                      <RootNavigator />
                    </EntryQueueProvider>
                  </AppErrorBoundary>
                </InvitationLinkProvider>
              </ConfirmationProvider>
            </ToastProvider>
          </StoredAppearanceProvider>
        </DeviceProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
