import { Text } from 'react-native';

import { lettering, useNarrow, useTheme } from '../theme';

// Phones go past 300%, where a single word of a title would not fit their width.
const MAX_SCALES = { title: 2, narrowTitle: 2, heading: 2 };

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

/** It starts smaller on a narrow phone, so that its words still fit when they are doubled. */
export const Title = (props) => (
  <Words variant={useNarrow() ? 'narrowTitle' : 'title'} level={1} {...props} />
);
