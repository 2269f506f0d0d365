import { Image } from 'expo-image';
import { View } from 'react-native';

import { createStyles } from '../../theme';
import { Column } from '../Column';
import { Title, Words } from '../Words';

const RANGE = require('../../../assets/range.png');

export function WelcomeHero() {
  const styles = useStyles();
  return (
    <View style={styles.hero}>
      <Column gap="sm" style={styles.words}>
        <Words variant="overline" color="onBandWarm">
          Ski Buddy
        </Words>
        <Title color="onBand">Find someone to ride with</Title>
        <Words color="onBandSoft">
          Mark your free days and see who is on your mountain. Chat opens only when you both say
          yes.
        </Words>
      </Column>
      <Image aria-hidden accessibilityLabel="" source={RANGE} style={styles.range} />
    </View>
  );
}

const useStyles = createStyles(({ colors, corners, shadows, space }) => ({
  hero: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    borderWidth: 1,
    borderColor: colors.hairline,
    overflow: 'hidden',
    borderRadius: corners.band,
    backgroundColor: colors.band,
    ...shadows.card,
  },
  words: { flexGrow: 1, justifyContent: 'center', padding: space.xxl, paddingBottom: 0 },
  range: { width: '100%', aspectRatio: 1024 / 480 },
}));
