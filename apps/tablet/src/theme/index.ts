import { COLORS, type Colors, type Scheme } from '@bookcubby/design';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

export interface Theme {
  scheme: Scheme;
  colors: Colors;
}

export const THEMES: Record<Scheme, Theme> = {
  light: { scheme: 'light', colors: COLORS.light },
  dark: { scheme: 'dark', colors: COLORS.dark },
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Gives a hook for a style sheet that is built once for each scheme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  return function useStyles() {
    const { scheme, colors } = useTheme();
    return (sheets[scheme] ??= StyleSheet.create(build(colors)));
  };
}
