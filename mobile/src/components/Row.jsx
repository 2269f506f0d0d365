import { View } from 'react-native';

import { space } from '../theme';

/** Things side by side. With `wrap` they move to a new line when they don't fit. */
export function Row({ gap = 'sm', wrap, spread, style, ...props }) {
  const layout = {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[gap],
    flexWrap: wrap ? 'wrap' : 'nowrap',
    justifyContent: spread ? 'space-between' : 'flex-start',
  };
  return <View style={[layout, style]} {...props} />;
}
