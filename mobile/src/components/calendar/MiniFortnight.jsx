import { View } from 'react-native';

import { HalfDayTile } from '..';
import { createStyles } from '../../theme';
import { WEEK } from '../../utils/fortnight';

/** A picture of 14 days. Each of `tiles` holds a HalfDayTile's props. A shared day has a dot. */
export function MiniFortnight({ tiles }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      {tiles.map((tile, index) => (
        <View key={index} style={[styles.day, index === WEEK && styles.weekTwo]}>
          <HalfDayTile size="mini" {...tile} />
          {tile.over && <View style={styles.dot} />}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, corners, space }) => ({
  row: { flexDirection: 'row', gap: 2, paddingBottom: space.xs },
  day: { alignItems: 'center' },
  weekTwo: { marginLeft: space.xs },
  dot: {
    position: 'absolute',
    bottom: -6,
    width: 4,
    height: 4,
    borderRadius: corners.pill,
    backgroundColor: colors.actionInk,
  },
}));
