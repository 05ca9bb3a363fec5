import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { name } from '../../app.json';
import { App, type AppProps } from './App';

/** Registers the root component that the Android and iOS projects start. */
export function registerApp(props: AppProps): void {
  const Root = (): ReactElement => (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App {...props} />
    </SafeAreaProvider>
  );
  AppRegistry.registerComponent(name, () => Root);
}
