import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon, RoundButton, Row, Words } from '..';
import { photoUrl } from '../../config/photoUrl';
import { createStyles } from '../../theme';

// Reanimated skips the slide by itself when the rider has asked for reduced motion.
const SLIDE = { duration: 220 };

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

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(14)
    .onEnd(({ x }, completed) => completed && step(x < width / 2 ? -1 : 1));

  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(-index * width, SLIDE) }],
  }));

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Icon name="account" size={96} color="outline" />
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View collapsable={false} style={StyleSheet.absoluteFill}>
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
      </GestureDetector>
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
