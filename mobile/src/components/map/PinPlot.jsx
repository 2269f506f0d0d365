import { View } from 'react-native';

import { Avatar, CountDot, Icon, Tappable, Words } from '..';
import { createStyles, sizes } from '../../theme';
import { roughDistance } from '../../utils/distance';
import { counted } from '../../utils/words';
import { layOutPlot, ridersAt, WIDEST } from './plotLayout';

const RADIUS = 116;
const SPOT = sizes.target;
const FIELD = 2 * RADIUS + SPOT;

const around = (x, y, size) => ({
  position: 'absolute',
  left: x + (FIELD - size) / 2,
  top: y + (FIELD - size) / 2,
  width: size,
  height: size,
});

function legendFor(rings, farCount, count) {
  if (count > 0 && farCount === count) return `Everyone is over ${roughDistance(WIDEST)} away`;
  const ranges = rings.map(({ metres }) => roughDistance(metres)).join(' and ');
  return `Rings at ${ranges}${farCount > 0 ? ' or more' : ''}`;
}

function Spot({ x, y, markers, onPress }) {
  const styles = useStyles();
  const riders = ridersAt(markers);
  const face = markers.find(({ pin }) => pin)?.pin;
  const opensRider = face && riders === 1;
  return (
    <Tappable
      aria-label={`Pin of ${opensRider ? face.displayName : counted(riders, 'rider')}`}
      aria-haspopup={opensRider ? undefined : 'dialog'}
      onPress={() => onPress(markers)}
      style={[around(x, y, SPOT), styles.spot]}
    >
      <Avatar photo={face?.photos[0]} size={SPOT - 8} style={styles.photo} />
      {riders > 1 && <CountDot count={riders} what="riders" style={styles.count} />}
    </Tappable>
  );
}

/** The pins by direction and distance from `origin`, for wherever no map can be drawn. */
export function PinPlot({ origin, markers, onPick }) {
  const styles = useStyles();
  const { rings, spots, farCount } = layOutPlot({
    origin,
    markers,
    radius: RADIUS,
    spotSize: SPOT,
  });
  return (
    <View style={styles.plot}>
      <View style={styles.field}>
        <View style={styles.meridian} />
        <View style={styles.parallel} />
        {rings.map(({ radius }) => (
          <View key={radius} style={[around(0, 0, 2 * radius), styles.ring]} />
        ))}
        <View style={[around(0, 0, 14), styles.origin]} />
        {spots.map((spot) => (
          <Spot key={spot.markers[0].id} {...spot} onPress={onPick} />
        ))}
      </View>
      <Words variant="caption" color="inkSoft" centred>
        {legendFor(rings, farCount, markers.length)}
      </Words>
      <View aria-hidden style={styles.north}>
        <Icon name="navigation" size={16} color="inkSoft" />
        <Words variant="caption" color="inkSoft">
          N
        </Words>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, corners, shadows, space }) => {
  const axis = { position: 'absolute', backgroundColor: colors.hairline };
  return {
    plot: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.well,
    },
    field: { width: FIELD, height: FIELD, alignItems: 'center', justifyContent: 'center' },
    meridian: { ...axis, width: 1, height: 2 * RADIUS },
    parallel: { ...axis, width: 2 * RADIUS, height: 1 },
    ring: {
      borderRadius: corners.pill,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.outline,
    },
    origin: {
      borderRadius: corners.pill,
      borderWidth: 2,
      borderColor: colors.panel,
      backgroundColor: colors.brandInk,
    },
    spot: { alignItems: 'center', justifyContent: 'center' },
    photo: { borderWidth: 2, borderColor: colors.panel, ...shadows.card },
    count: { position: 'absolute', top: -4, right: -6 },
    north: { position: 'absolute', top: space.md, right: space.lg, alignItems: 'center' },
  };
});
