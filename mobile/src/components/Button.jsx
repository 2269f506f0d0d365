import { StyleSheet } from 'react-native';

import { corners, sizes, space, useTheme } from '../theme';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Tappable } from './Tappable';
import { Words } from './Words';

const LOOKS = {
  primary: { ground: 'action', held: 'actionHeld', edge: 'actionEdge', ink: 'onAction' },
  outline: { ground: 'panel', held: 'actionWash', edge: 'actionEdge', ink: 'actionInk' },
  soft: { ground: 'well', ink: 'brandInk' },
  plain: { held: 'well', ink: 'brandInk' },
  danger: { ground: 'alarm', ink: 'onAlarm' },
  dangerSoft: { ground: 'alarmWash', ink: 'alarmInk' },
};

export function Button({
  label,
  icon,
  variant = 'primary',
  compact,
  busy,
  onPress,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { ground, held, edge = ground, ink } = LOOKS[variant];
  const paint = { backgroundColor: colors[ground], borderColor: colors[edge] ?? 'transparent' };

  // A busy button ignores presses but stays enabled, so that it keeps the keyboard's focus.
  function handlePress() {
    if (!busy) onPress();
  }

  return (
    <Tappable
      aria-busy={busy}
      onPress={handlePress}
      style={[styles.button, compact ? styles.compact : styles.full, paint, style]}
      heldStyle={held && { backgroundColor: colors[held] }}
      {...props}
    >
      {busy ? <Spinner color={ink} /> : icon && <Icon name={icon} color={ink} />}
      <Words variant={compact ? 'label' : 'subheading'} color={ink} centred>
        {label}
      </Words>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingVertical: space.sm,
    borderWidth: 1,
  },
  full: { minHeight: sizes.control, paddingHorizontal: space.xl, borderRadius: corners.lg },
  compact: { paddingHorizontal: space.lg, borderRadius: corners.md },
});
