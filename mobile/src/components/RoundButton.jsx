import { StyleSheet } from 'react-native';

import { corners, useTheme } from '../theme';
import { CountDot } from './CountDot';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

const LOOKS = {
  panel: { ground: 'panel', edge: 'hairline', ink: 'brandInk' },
  band: { ground: 'bandChip', edge: 'bandOutline', ink: 'onBand' },
  primary: { ground: 'action', edge: 'actionEdge', ink: 'onAction' },
  plain: { ink: 'inkSoft' },
};

export function RoundButton({ icon, label, variant = 'panel', count, style, ...props }) {
  const { colors } = useTheme();
  const { ground, edge, ink } = LOOKS[variant];
  const paint = { backgroundColor: colors[ground], borderColor: colors[edge] ?? 'transparent' };
  return (
    <Tappable aria-label={label} style={[styles.round, paint, style]} {...props}>
      <Icon name={icon} size={22} color={ink} />
      <CountDot count={count} style={styles.count} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  round: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.pill,
    borderWidth: 1,
  },
  count: { position: 'absolute', top: -4, right: -4 },
});
