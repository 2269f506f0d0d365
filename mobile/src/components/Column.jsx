import { View } from 'react-native';

import { space } from '../theme';

/** Things one under another. With `grow` it takes the rest of its row. */
export function Column({ gap, grow, style, ...props }) {
  return <View style={[{ gap: space[gap] }, grow && { flex: 1 }, style]} {...props} />;
}
