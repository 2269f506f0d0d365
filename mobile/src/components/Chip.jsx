import { StyleSheet } from 'react-native';

import { corners, space, useTheme } from '../theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Words } from './Words';

const LOOKS = {
  panel: {
    idle: { ground: 'panel', edge: 'outline', ink: 'ink' },
    chosen: { ground: 'actionWash', edge: 'actionEdge', ink: 'actionInk' },
  },
  band: {
    idle: { ground: 'bandChip', edge: 'bandOutline', ink: 'onBand' },
    chosen: { ground: 'action', edge: 'actionEdge', ink: 'onAction' },
  },
};

/** A button, or with the role `radio` or `checkbox` a choice. A locked chip leads to the Paywall. */
export function Chip({
  label,
  icon,
  endIcon,
  selected = false,
  locked,
  variant = 'panel',
  role = 'button',
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { ground, edge, ink } = LOOKS[variant][selected ? 'chosen' : 'idle'];
  const startIcon = selected ? 'check' : icon;
  return (
    <Tappable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      aria-label={locked ? `${label}, part of Pro` : undefined}
      style={[
        styles.chip,
        selected && !icon && styles.ticked,
        { backgroundColor: colors[ground], borderColor: colors[edge] },
        style,
      ]}
      {...props}
    >
      {startIcon && <Icon name={startIcon} size={18} color={ink} />}
      <Words variant="label" color={ink}>
        {label}
      </Words>
      {locked && <Icon name="lock" size={16} color={variant === 'band' ? ink : 'proInk'} />}
      {!locked && endIcon && <Icon name={endIcon} size={18} color={ink} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 18,
    paddingVertical: space.xs,
    borderRadius: corners.xl,
    borderWidth: 1,
  },
  // The tick takes its room from the padding, so that chips stay put under a thumb.
  ticked: { gap: 2, paddingLeft: 6, paddingRight: 10 },
});
