import { StyleSheet, View } from 'react-native';

import { corners, space, tones, useTheme } from '../theme';
import { Icon } from './Icon';
import { Words } from './Words';

export function Badge({ label, icon, tone = 'neutral', style }) {
  const { colors } = useTheme();
  const { ground, ink } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[ground] }, style]}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Words variant="caption" color={ink}>
        {label}
      </Words>
    </View>
  );
}

export function ProBadge() {
  return <Badge label="Pro" icon="star-four-points" tone="pro" />;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: corners.md,
  },
});
