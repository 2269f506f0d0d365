import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { useTheme } from '../theme';

/** Decoration only: the words beside it, or its control's label, carry the meaning. */
export function Icon({ name, size = 20, color = 'brandInk', style }) {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}
