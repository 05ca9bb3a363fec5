import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import type { RootRoutes } from '../../shared/navigation/routes';

export const Stack = createNativeStackNavigator<RootRoutes>();

/** Screens draw their own navigation bar. */
export const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

/** Looks like a modal without being a native one, which would cover toasts and bottom sheets. */
export const MODAL_OPTIONS: NativeStackNavigationOptions = { animation: 'slide_from_bottom' };
