import {
  createContext,
  createElement,
  type FC,
  type PropsWithChildren,
  useContext,
} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';

const light = {
  page: '#ffffff',
  text: '#222222',
  quietText: '#666666',
  link: '#0000ff',
  onLink: '#ffffff',
  selected: '#f5f5f5',
  pressed: '#e0e0e0',
  rule: '#00000022',
  outline: '#767676',
  error: '#c62828',
  recorded: '#0f4dc4',
  gap: '#e8e8e8',
};

export type Theme = typeof light;

const dark: Theme = {
  page: '#222222',
  text: '#ffffff',
  quietText: '#b8b8b8',
  link: '#add8e6',
  onLink: '#000000',
  selected: '#353535',
  pressed: '#4a4a4a',
  rule: '#ffffff2b',
  outline: '#999999',
  error: '#ff8a80',
  recorded: '#6fb1e0',
  gap: '#353535',
};

/** The bars and the pictures look the same in both themes. */
export const chrome = {
  black: '#000000',
  white: '#ffffff',
  quiet: '#b8b8b8',
  pressed: '#ffffff33',
  /** Shows on a light ground and on a dark one. */
  pressedAnywhere: '#88888855',
  strip: '#00000099',
  dim: '#000000b3',
  /** Dark enough for quiet text over a white picture. */
  overlayBar: '#000000cc',
  well: '#161616',
  toast: '#333333',
  link: '#add8e6',
  count: '#d50000',
  blue: '#0f4dc4',
  grey: '#5c5c5c',
  gold: '#ffd700',
  green: '#4cd964',
  remove: '#fc3d2f',
};

/** The smallest touch area, in dp. */
export const TOUCH = 44;

const AlwaysDarkContext = createContext(false);

/** Controls beside video are dark in both themes, so that the picture stands out. */
export const AlwaysDark: FC<PropsWithChildren> = ({children}) =>
  createElement(AlwaysDarkContext, {value: true}, children);

export function useTheme(): Theme {
  const alwaysDark = useContext(AlwaysDarkContext);
  return useColorScheme() === 'dark' || alwaysDark ? dark : light;
}

/** Declares styles as a function of the theme, and gives the hook that reads them. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(
  stylesOf: (theme: Theme) => Styles,
): () => Styles {
  const onLight = StyleSheet.create(stylesOf(light));
  const onDark = StyleSheet.create(stylesOf(dark));
  return function useThemed() {
    return useTheme() === dark ? onDark : onLight;
  };
}
