import { Children } from 'react';
import { Text } from 'react-native';

import { lettering, useNarrow, useTheme } from '../theme';

// Phones go past 300%, where a single word of a title would not fit their width.
const MAX_SCALES = { title: 2, narrowTitle: 2, heading: 2 };

const RIGHT_TO_LEFT = '\\u0590-\\u08ff\\ufb1d-\\ufdff\\ufe70-\\ufefc';
const RIGHT_TO_LEFT_RUN = new RegExp(`[${RIGHT_TO_LEFT}]+([ '’.-]+[${RIGHT_TO_LEFT}]+)*`, 'g');

/** A Hebrew or Arabic name reads right to left, and must not turn the line around it. */
const isolated = (child) =>
  typeof child === 'string' ? child.replace(RIGHT_TO_LEFT_RUN, '\u2067$&\u2069') : child;

/**
 * All text. `color` names a theme colour, and `level` makes it a heading. Text that a rider wrote
 * as a whole is `authored`: it can be selected, and runs in the direction of its own script.
 */
export function Words({
  variant = 'body',
  color = 'ink',
  level,
  centred,
  authored,
  children,
  maxScale = MAX_SCALES[variant],
  style,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <Text
      role={level ? 'heading' : undefined}
      aria-level={level}
      dir={authored ? 'auto' : 'ltr'}
      selectable={authored}
      maxFontSizeMultiplier={maxScale}
      style={[
        lettering(variant, maxScale),
        { color: colors[color], flexShrink: 1, minWidth: 0, maxWidth: '100%' },
        centred && { textAlign: 'center' },
        style,
      ]}
      {...props}
    >
      {authored ? children : Children.map(children, isolated)}
    </Text>
  );
}

/** It starts smaller on a narrow phone, so that its words still fit when they are doubled. */
export const Title = (props) => (
  <Words variant={useNarrow() ? 'narrowTitle' : 'title'} level={1} {...props} />
);
