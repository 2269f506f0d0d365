import { ActivityIndicator } from 'react-native';

import { useReducedMotion } from '../services/motion';
import { useTheme } from '../theme';
import { Icon } from './Icon';

/** Decoration only. With reduced motion it is a still hourglass. */
export function Spinner({ color = 'brandInk' }) {
  const { colors } = useTheme();
  if (useReducedMotion()) return <Icon name="timer-sand" color={color} />;
  return <ActivityIndicator aria-hidden color={colors[color]} />;
}
