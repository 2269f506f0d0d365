import { View } from 'react-native';

import { createStyles } from '../theme';
import { Words } from './Words';

/** A count of new things. Hidden from screen readers: its control's label must say it. */
export function CountDot({ count, style }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View aria-hidden style={[styles.dot, style]}>
      <Words variant="caption" color="onAction" maxScale={1.15} numberOfLines={1}>
        {count > 99 ? '99+' : count}
      </Words>
    </View>
  );
}

const useStyles = createStyles(({ colors, corners, space }) => ({
  dot: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: corners.pill,
    borderWidth: 1,
    borderColor: colors.actionEdge,
    backgroundColor: colors.action,
  },
}));
