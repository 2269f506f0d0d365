import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { photoUrl } from '../config/photoUrl';
import { createStyles } from '../theme';
import { Icon } from './Icon';

/** A rider's photo in its list size. The icon shows without a photo, and until it has loaded. */
export function Avatar({ photo, size = 52, icon = 'account', style }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }, style]}>
      <Icon name={icon} size={size / 2} />
      {photo && (
        <Image
          source={photoUrl(photo, 'small')}
          recyclingKey={photo.id}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, corners }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corners.pill,
    backgroundColor: colors.well,
  },
}));
