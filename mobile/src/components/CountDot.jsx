import { View } from 'react-native';

import { createStyles, useLargeText } from '../theme';
import { Words } from './Words';

/** A count of things that are `what`, such as unread. Its control's name gains "2 unread". */
export function CountDot({ count, what = 'new', maxScale, style }) {
  const styles = useStyles();
  const grown = useLargeText() && !maxScale;
  if (!count) return null;
  return (
    <View
      role="img"
      aria-label={`${count} ${what}`}
      style={[styles.dot, grown && styles.grown, style]}
    >
      <Words variant="caption" color="onAction" maxScale={maxScale} numberOfLines={1}>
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
  grown: { paddingHorizontal: space.sm },
}));
