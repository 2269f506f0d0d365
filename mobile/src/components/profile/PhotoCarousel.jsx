import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { Animated, Platform, Pressable, StyleSheet, View } from 'react-native';

import { Icon, RoundButton, Row, Words } from '..';
import { photoUrl } from '../../config/photoUrl';
import { useReducedMotion } from '../../services/motion';
import { createStyles } from '../../theme';

function useSlideTo(toValue) {
  const [position] = useState(() => new Animated.Value(toValue));
  const duration = useReducedMotion() ? 0 : 220;
  useEffect(() => {
    Animated.timing(position, {
      toValue,
      duration,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [position, toValue, duration]);
  return { transform: [{ translateX: position }] };
}

function Photo({ photo, label, shown }) {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={label} aria-hidden={!shown} style={styles.photo}>
      <Image
        source={photoUrl(photo)}
        placeholder={photoUrl(photo, 'small')}
        placeholderContentFit="cover"
        accessibilityLabel=""
        draggable={false}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

/** A rider's photos. A tap on the left or right steps through them, as the two buttons do. */
export function PhotoCarousel({ photos, name }) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [steps, setSteps] = useState(0);
  const count = photos.length;
  const index = count > 0 ? ((steps % count) + count) % count : 0;
  const step = (by) => setSteps((taken) => taken + by);

  const slide = useSlideTo(-index * width);

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Icon name="account" size={96} color="outline" />
      <View style={StyleSheet.absoluteFill}>
        <Animated.View style={[styles.strip, { width: `${count * 100}%` }, slide]}>
          {photos.map((photo, at) => (
            <Photo
              key={photo.id}
              photo={photo}
              label={`${name}, photo ${at + 1} of ${count}`}
              shown={at === index}
            />
          ))}
        </Animated.View>
      </View>
      <View aria-hidden style={styles.halves}>
        {[-1, 1].map((by) => (
          <Pressable key={by} tabIndex={-1} style={styles.photo} onPress={() => step(by)} />
        ))}
      </View>
      {count > 1 && (
        <Row spread style={styles.controls}>
          <RoundButton
            repeatable
            icon="chevron-left"
            label="Previous photo"
            onPress={() => step(-1)}
          />
          <View role="status" style={styles.counter}>
            <Words variant="caption" color="onBand">
              {index + 1} of {count}
            </Words>
          </View>
          <RoundButton repeatable icon="chevron-right" label="Next photo" onPress={() => step(1)} />
        </Row>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, corners, space }) => ({
  frame: {
    aspectRatio: 1.1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.well,
  },
  strip: { flex: 1, flexDirection: 'row' },
  photo: { flex: 1 },
  halves: { ...StyleSheet.absoluteFillObject, flexDirection: 'row' },
  controls: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: space.md,
    pointerEvents: 'box-none',
  },
  counter: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corners.pill,
    backgroundColor: colors.band,
  },
}));
