import { Appearance, Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { create } from 'zustand';

import { BROWSER_TEXT_SCALE } from './browserTextScale';
import palette from './palette.json';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
export const corners = { sm: 10, md: 14, lg: 18, xl: 24, dialog: 28, band: 34, pill: 999 };
export const sizes = { target: 44, control: 54, banner: 20, tabBar: 76, dialog: 420, column: 480 };

// A browser needs telling what to use until the face is here, and for scripts that it lacks.
const face = (name) => Platform.select({ web: `${name}, system-ui, sans-serif`, default: name });
const REGULAR = face('Inter_400Regular');
const SEMIBOLD = face('Inter_600SemiBold');
const BOLD = face('Inter_700Bold');

// Face, size, line height, and the rest.
const TEXT_STYLES = {
  title: [BOLD, 30, 36, { letterSpacing: -0.5 }],
  narrowTitle: [BOLD, 24, 30, { letterSpacing: -0.5 }],
  heading: [BOLD, 20, 26, { letterSpacing: -0.2 }],
  subheading: [BOLD, 16, 22],
  body: [REGULAR, 15, 23],
  strong: [SEMIBOLD, 15, 23],
  label: [SEMIBOLD, 14, 19],
  small: [REGULAR, 13, 19],
  caption: [SEMIBOLD, 12, 16],
  overline: [BOLD, 12, 16, { letterSpacing: 1.8, textTransform: 'uppercase' }],
  // Under 16, a phone's browser zooms in on the field.
  input: [REGULAR, 16, 22],
};

export function lettering(variant, maxScale = Infinity) {
  const [fontFamily, size, height, rest] = TEXT_STYLES[variant];
  const scale = Math.min(BROWSER_TEXT_SCALE, maxScale);
  return { fontFamily, fontSize: size * scale, lineHeight: height * scale, ...rest };
}

export const type = Object.fromEntries(
  Object.keys(TEXT_STYLES).map((variant) => [variant, lettering(variant)]),
);

export const useTextScale = () => useWindowDimensions().fontScale * BROWSER_TEXT_SCALE;

/** Whether the rider's text is so large that rows should become columns. */
export const useLargeText = () => useTextScale() >= 1.4;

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

export const useNarrow = () => useWindowDimensions().width < 375;

export const useGutter = () => (useNarrow() ? space.lg : space.xxl);

// Read once and then followed. In Chromium, asking for the scheme as it changes swallows the event,
// and useColorScheme asks at every render.
const useScheme = create(() => ({ scheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => useScheme.setState({ scheme: colorScheme }));

export const useTheme = () => THEMES[useScheme().scheme] ?? THEMES.light;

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
