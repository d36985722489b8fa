import { createContext, use } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';

import { PALETTES } from '../../geometry/scene/palette';
import type { ColorScheme } from '../../geometry/scene/palette';

const THEME_COLORS = {
  light: {
    ...PALETTES.light,
    /** Fields and tiles on a surface. */
    field: PALETTES.light.background,
    /** A key or selected segment on `surfaceMuted`. */
    raised: PALETTES.light.surface,
    /** A function key, or the track of a switch or slider. */
    track: '#DEDED7',
    thumb: '#FFFFFF',
    /** The outline of a dialog, which a scrim alone does not set off in the dark theme. */
    surfaceEdge: PALETTES.light.surface,
    scrim: 'rgba(15, 17, 22, 0.38)',
  },
  dark: {
    ...PALETTES.dark,
    field: PALETTES.dark.surfaceMuted,
    raised: '#3D4250',
    track: '#343946',
    thumb: '#FFFFFF',
    surfaceEdge: PALETTES.dark.border,
    scrim: 'rgba(0, 0, 0, 0.6)',
  },
} as const;

export type ColorName = keyof typeof THEME_COLORS.light;
export type Colors = Readonly<Record<ColorName, string>>;

const ColorSchemeContext = createContext<ColorScheme>('light');

interface ThemeProviderProps {
  readonly scheme: ColorScheme;
  readonly children: ReactNode;
}

export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactElement {
  return <ColorSchemeContext value={scheme}>{children}</ColorSchemeContext>;
}

export function useThemeScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function useColors(): Colors {
  return THEME_COLORS[useThemeScheme()];
}

/** Builds a style sheet once per colour scheme and returns the hook that selects the current one. */
export function createThemedStyles<T extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  createStyles: (colors: Colors) => T,
): () => Readonly<T> {
  const styles = {
    light: StyleSheet.create(createStyles(THEME_COLORS.light)),
    dark: StyleSheet.create(createStyles(THEME_COLORS.dark)),
  };
  return function useStyles() {
    return styles[useThemeScheme()];
  };
}
