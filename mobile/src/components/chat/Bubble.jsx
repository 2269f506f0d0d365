import { View } from 'react-native';

import { Icon, Row, Words } from '..';
import { createStyles } from '../../theme';

/** `status` is the small line after the text: a time, or how sending is going. */
export function Bubble({ text, mine, pointed, status, statusIcon, statusLabel }) {
  const styles = useStyles();
  const soft = mine ? 'onBandSoft' : 'inkSoft';
  const point = mine ? styles.myPoint : styles.theirPoint;
  return (
    <View style={[styles.bubble, mine ? styles.mine : styles.theirs, pointed && point]}>
      <Words selectable color={mine ? 'onBand' : 'ink'} style={styles.text}>
        {text}
      </Words>
      <Row gap="xs" style={styles.status}>
        <Words variant="small" color={soft}>
          {status}
        </Words>
        {statusIcon && (
          <View
            accessible={Boolean(statusLabel)}
            role={statusLabel && 'img'}
            aria-label={statusLabel}
          >
            <Icon name={statusIcon} size={14} color={soft} />
          </View>
        )}
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors, space }) => ({
  bubble: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: space.sm,
    flexShrink: 1,
    maxWidth: '84%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 20,
    borderWidth: 1,
  },
  mine: { alignSelf: 'flex-end', borderColor: colors.band, backgroundColor: colors.band },
  theirs: { borderColor: colors.hairline, backgroundColor: colors.well },
  myPoint: { borderTopRightRadius: 8 },
  theirPoint: { borderTopLeftRadius: 8 },
  text: { maxWidth: '100%' },
  status: { marginLeft: 'auto' },
}));
