import { useColorScheme } from 'react-native';

import { COLOR_SCHEMES, type ColorScheme } from './colors';

export function useSchemeName(): 'light' | 'dark' {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): ColorScheme {
  return COLOR_SCHEMES[useSchemeName()];
}

/** Builds a style sheet once per colour scheme and returns a hook that selects the current one. */
export function createStyleHook<Styles>(
  createStyles: (colors: ColorScheme) => Styles,
): () => Styles {
  const styles = {
    light: createStyles(COLOR_SCHEMES.light),
    dark: createStyles(COLOR_SCHEMES.dark),
  };
  return function useStyles() {
    return styles[useSchemeName()];
  };
}
