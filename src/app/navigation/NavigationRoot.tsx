import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';

import { COLOR_SCHEMES, type ColorScheme } from '../../shared/tokens/colors';
import { useSchemeName } from '../../shared/tokens/useColors';

function applyColors(theme: Theme, { background, surface }: ColorScheme): Theme {
  return { ...theme, colors: { ...theme.colors, background, card: surface } };
}

const NAVIGATION_THEMES = {
  light: applyColors(DefaultTheme, COLOR_SCHEMES.light),
  dark: applyColors(DarkTheme, COLOR_SCHEMES.dark),
};

export const NavigationRoot = ({ children }: PropsWithChildren): ReactElement => (
  <NavigationContainer theme={NAVIGATION_THEMES[useSchemeName()]}>
    <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
  </NavigationContainer>
);
