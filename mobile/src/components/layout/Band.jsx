import { View } from 'react-native';

import { createStyles, useGutter, useLargeText } from '../../theme';
import { Column } from '../Column';
import { Row } from '../Row';
import { Title, Words } from '../Words';

const OVERLAP = 28;

/** The navy top of a tab. With `overlap`, the card that follows rides up onto it. */
export function Band({ overline, title, actions, slim, overlap = !slim, children }) {
  const styles = useStyles();
  const largeText = useLargeText();
  return (
    <View
      style={[
        styles.band,
        overlap ? styles.overlapped : styles.clear,
        slim && styles.slim,
        { paddingHorizontal: useGutter() },
      ]}
    >
      <Row style={largeText && styles.stacked}>
        <Column grow={!largeText} gap="xs">
          {overline ? (
            <Words variant="overline" color="onBandWarm">
              {overline}
            </Words>
          ) : null}
          <Title color="onBand">{title}</Title>
        </Column>
        <Row style={styles.actions}>{actions}</Row>
      </Row>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, corners, sizes, space }) => ({
  band: {
    gap: space.lg,
    paddingTop: sizes.banner + space.xs,
    borderBottomLeftRadius: corners.band,
    borderBottomRightRadius: corners.band,
    backgroundColor: colors.band,
  },
  overlapped: { paddingBottom: space.xl + OVERLAP, marginBottom: -OVERLAP },
  clear: { paddingBottom: space.xxl, marginBottom: space.lg },
  slim: {
    gap: space.xs,
    paddingBottom: space.xs,
    marginBottom: 0,
    borderBottomLeftRadius: corners.lg,
    borderBottomRightRadius: corners.lg,
  },
  stacked: { flexDirection: 'column-reverse', alignItems: 'stretch' },
  actions: { justifyContent: 'flex-end' },
}));
