import { View } from 'react-native';

import { createStyles } from '../theme';
import { Tappable } from './Tappable';

/** With `onPress` the whole card is one button, so it must hold no other control. */
export function Card({ variant = 'roomy', style, ...props }) {
  const styles = useStyles();
  const Box = props.onPress ? Tappable : View;
  return <Box style={[styles.card, styles[variant], style]} {...props} />;
}

const useStyles = createStyles(({ colors, corners, shadows, space }) => ({
  card: {
    borderRadius: corners.xl,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.panel,
    ...shadows.card,
  },
  roomy: { padding: space.xl, gap: space.lg },
  snug: { padding: space.lg, gap: space.md },
  rows: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  bare: { overflow: 'hidden' },
}));
