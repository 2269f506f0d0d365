import { useEffect } from 'react';
import { View } from 'react-native';

import { useOnline } from '../../context/online';
import { createStyles, useLargeText } from '../../theme';
import { announce } from '../announce';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Words } from '../Words';

const OFFLINE = 'Offline. Showing what is saved.';

/**
 * Signal comes and goes, and nothing may move under a thumb when it does. So the banner lies over
 * the margin at the top of the screen, unless large text makes it too tall for that.
 */
export function OfflineBanner() {
  const styles = useStyles();
  const online = useOnline();
  const largeText = useLargeText();

  useEffect(() => {
    if (!online) announce(OFFLINE);
  }, [online]);

  return (
    <View role="status" style={styles.place}>
      {!online && (
        <Row gap="xs" style={[styles.banner, !largeText && styles.overMargin]}>
          <Icon name="cloud-off-outline" size={16} color="onAction" />
          <Words variant="caption" color="onAction">
            {OFFLINE}
          </Words>
        </Row>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, space }) => ({
  place: { zIndex: 2, pointerEvents: 'none' },
  banner: {
    justifyContent: 'center',
    minHeight: sizes.banner,
    paddingHorizontal: space.sm,
    backgroundColor: colors.onBandWarm,
  },
  overMargin: { position: 'absolute', left: 0, right: 0 },
}));
