import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionMenu, Icon, Spinner, Tappable, Words } from '..';
import { photoUrl } from '../../config/photoUrl';
import { createStyles, useLargeText } from '../../theme';

/** A rider's photos, the main one first, and a tile to add more. */
export function PhotoGrid({ label, album, invalid }) {
  const styles = useStyles();
  const tile = [styles.tile, useLargeText() && styles.wide];
  const [chosen, setChosen] = useState(null);
  const { photos, uploading, room, change, add } = album;
  const others = photos.filter(({ id }) => id !== chosen?.id);

  return (
    <View role="group" aria-label={label} style={styles.grid}>
      {photos.map((photo, index) => (
        <Tappable
          key={photo.id}
          aria-label={index ? `Photo ${index + 1}` : 'Main photo'}
          aria-haspopup="dialog"
          onPress={() => setChosen(photo)}
          style={tile}
        >
          <Image
            source={photoUrl(photo, 'small')}
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
          <View style={styles.pill}>
            <Icon name={index ? 'pencil' : 'star'} size={14} color="onBand" />
            {index === 0 && (
              <Words variant="caption" color="onBand">
                Main
              </Words>
            )}
          </View>
        </Tappable>
      ))}
      {Array.from({ length: uploading }, (_, index) => (
        <View key={index} role="progressbar" aria-label="Uploading a photo" style={tile}>
          <Spinner />
        </View>
      ))}
      {room > 0 && (
        <Tappable onPress={add} style={[tile, styles.add, invalid && styles.invalid]}>
          <Icon name="camera-plus-outline" size={28} />
          <Words variant="caption" color="brandInk" centred>
            Add photos
          </Words>
        </Tappable>
      )}
      <ActionMenu
        open={Boolean(chosen)}
        title="This photo"
        onClose={() => setChosen(null)}
        actions={[
          chosen?.id !== photos[0]?.id && {
            label: 'Make it my main photo',
            icon: 'star-outline',
            onPress: () => change([chosen, ...others]),
          },
          {
            label: 'Remove',
            icon: 'trash-can-outline',
            danger: true,
            onPress: () => change(others),
          },
        ]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, corners, space }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    width: '31%',
    aspectRatio: 4 / 5,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    overflow: 'hidden',
    borderRadius: corners.lg,
    backgroundColor: colors.well,
  },
  wide: { width: '48%' },
  add: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
  invalid: { borderColor: colors.alarmInk },
  pill: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 6,
    paddingVertical: space.xs,
    borderRadius: corners.pill,
    backgroundColor: colors.band,
  },
}));
