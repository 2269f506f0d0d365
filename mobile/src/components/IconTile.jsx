import { StyleSheet, View } from 'react-native';

import { tones, useTheme } from '../theme';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'neutral', size = 52 }) {
  const { colors } = useTheme();
  const { ground, ink } = tones[tone];
  const shape = { width: size, height: size, borderRadius: size / 3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[ground] }]}>
      <Icon name={icon} size={size / 2} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
