import { Platform, Text, View } from 'react-native';

import { Icon, Row, Words } from '..';
import { openOutside } from '../../services/openOutside';
import { createStyles } from '../../theme';
import { splitAtLinks } from '../../utils/links';

// A browser follows `href` by itself.
const opening = (url) =>
  Platform.select({
    web: { href: url, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } },
    default: { onPress: () => openOutside(url) },
  });

const withLinks = (message) =>
  splitAtLinks(message).map(({ text, url }, index) =>
    url ? (
      <Text key={index} role="link" style={{ textDecorationLine: 'underline' }} {...opening(url)}>
        {text}
      </Text>
    ) : (
      text
    ),
  );

/** `status` is the small line after the text: a time, or how sending is going. */
export function Bubble({ text, linked, mine, pointed, status, statusIcon, statusLabel }) {
  const styles = useStyles();
  const soft = mine ? 'onBandSoft' : 'inkSoft';
  const point = mine ? styles.myPoint : styles.theirPoint;
  return (
    <View style={[styles.bubble, mine ? styles.mine : styles.theirs, pointed && point]}>
      <Words authored color={mine ? 'onBand' : 'ink'}>
        {linked ? withLinks(text) : text}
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
  status: { marginLeft: 'auto' },
}));
