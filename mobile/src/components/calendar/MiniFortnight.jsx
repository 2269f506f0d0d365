import { StyleSheet, View } from 'react-native';

import { HalfDayTile } from '..';
import { space } from '../../theme';
import { WEEK } from '../../utils/fortnight';

/** A picture of 14 days. Each of `tiles` holds a HalfDayTile's props. */
export function MiniFortnight({ tiles }) {
  return (
    <View aria-hidden style={styles.row}>
      {tiles.map((tile, index) => (
        <HalfDayTile key={index} size="mini" style={index === WEEK && styles.weekTwo} {...tile} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2 },
  weekTwo: { marginLeft: space.xs },
});
