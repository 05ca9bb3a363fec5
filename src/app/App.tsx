import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider } from 'react-redux';

import { Session, SessionContext } from '../features/session/Session';
import { createAppStore } from '../features/store/store';
import { configureApiClient } from '../shared/api/client';
import { useSyncTriggers } from '../shared/hooks/useSyncTriggers';
import {
  type AppConfig,
  AppConfigContext,
  type Services,
  ServicesContext,
} from '../shared/services/environment';
import { ToastHost } from '../shared/ui/ToastHost';
import { observeDeviceState } from './observeDeviceState';
import { SessionRouter } from './SessionRouter';

export type AppProps = { config: AppConfig; services: Services };

export const App = ({ config, services }: AppProps): ReactElement => {
  const [store] = useState(createAppStore);
  const [session] = useState(() => new Session(services.tokenStorage, store.dispatch));

  useEffect(() => {
    configureApiClient(config.apiUrl, session);
    session.restoreSession();
    return observeDeviceState(config.apiUrl);
  }, [config.apiUrl, session]);
  useSyncTriggers(useCallback(() => session.sendPendingLogouts(), [session]));

  return (
    <AppConfigContext value={config}>
      <ServicesContext value={services}>
        <SessionContext value={session}>
          <Provider store={store}>
            <GestureHandlerRootView>
              <KeyboardProvider>
                <SessionRouter />
                <ToastHost />
              </KeyboardProvider>
            </GestureHandlerRootView>
          </Provider>
        </SessionContext>
      </ServicesContext>
    </AppConfigContext>
  );
};
