import { Text } from 'react-native';

import { useTheme } from '../theme';

/** The built fonts.css gives each name its glyph, so the list of all icons is never loaded. */
export function Icon({ name, size = 20, color = 'brandInk', style }) {
  const { colors } = useTheme();
  const glyph = {
    fontFamily: 'Icons',
    fontSize: size,
    lineHeight: size,
    width: size,
    height: size,
    flexShrink: 0,
    color: colors[color],
  };
  return <Text aria-hidden dataSet={{ icon: name }} style={[glyph, style]} />;
}
