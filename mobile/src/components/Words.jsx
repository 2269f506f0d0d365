import { Text } from 'react-native';

import { lettering, useTheme } from '../theme';

// Titles are large already; doubled, a single word would not fit a phone's width.
const MAX_SCALES = { title: 1.3, heading: 1.6 };

/** All text. `color` names a theme colour, and `level` makes it a heading. */
export function Words({
  variant = 'body',
  color = 'ink',
  level,
  centred,
  maxScale = MAX_SCALES[variant],
  style,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <Text
      role={level ? 'heading' : undefined}
      aria-level={level}
      maxFontSizeMultiplier={maxScale}
      style={[
        lettering(variant, maxScale),
        { color: colors[color], flexShrink: 1 },
        centred && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
