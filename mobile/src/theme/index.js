import { StyleSheet, useColorScheme } from 'react-native';

import palette from './palette.json';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
export const corners = { sm: 10, md: 14, lg: 18, xl: 24, dialog: 28, band: 34, pill: 999 };
export const sizes = { target: 44, control: 54, tabBar: 76, dialog: 420, column: 480 };

export const faces = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

const lettering = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

export const type = {
  title: { ...lettering(faces.bold, 30, 36), letterSpacing: -0.5 },
  heading: { ...lettering(faces.bold, 20, 26), letterSpacing: -0.2 },
  subheading: lettering(faces.bold, 16, 22),
  body: lettering(faces.regular, 15, 23),
  strong: lettering(faces.semibold, 15, 23),
  label: lettering(faces.semibold, 14, 19),
  small: lettering(faces.regular, 13, 19),
  caption: lettering(faces.semibold, 12, 16),
  overline: { ...lettering(faces.bold, 12, 16), letterSpacing: 1.8, textTransform: 'uppercase' },
  // Under 16, a phone's browser zooms in on the field.
  input: { fontFamily: faces.regular, fontSize: 16 },
};

/** A ground and the ink that reads on it, by colour name. */
export const tones = {
  neutral: { ground: 'well', ink: 'brandInk' },
  warm: { ground: 'actionWash', ink: 'actionInk' },
  good: { ground: 'goodWash', ink: 'goodInk' },
  caution: { ground: 'cautionWash', ink: 'cautionInk' },
  alarm: { ground: 'alarmWash', ink: 'alarmInk' },
  pro: { ground: 'proWash', ink: 'proInk' },
};

function themeFor(scheme) {
  const colors = palette[scheme];
  const shadows = {
    card: { boxShadow: `0 6px 14px ${colors.shade}` },
    floating: { boxShadow: `0 10px 24px ${colors.deepShade}` },
  };
  return { scheme, dark: scheme === 'dark', colors, shadows, space, corners, sizes, type };
}

const THEMES = { light: themeFor('light'), dark: themeFor('dark') };

export const useTheme = () => THEMES[useColorScheme()] ?? THEMES.light;

/** Makes a hook that gives a style sheet for the current scheme. Each sheet is built once. */
export function createStyles(stylesFor) {
  const sheets = {
    light: StyleSheet.create(stylesFor(THEMES.light)),
    dark: StyleSheet.create(stylesFor(THEMES.dark)),
  };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
