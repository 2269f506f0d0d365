import { StyleSheet, View } from 'react-native';

import { SLOT_ICONS } from '../config/labels';
import { useTheme } from '../theme';
import { Icon } from './Icon';
import { Words } from './Words';

const SHORT_LABELS = { am: 'AM', pm: 'PM', all: 'All' };

// Without a width, a tile is as wide as its cell.
const SIZES = {
  mini: { width: 10, height: 16, corner: 3 },
  small: { width: 18, height: 24, corner: 5 },
  medium: { height: 52, corner: 10, iconSize: 16 },
  large: { height: 76, corner: 12, iconSize: 16, worded: true },
};

const FILLS = {
  mine: { ground: 'action', edge: 'actionEdge', ink: 'onAction' },
  theirs: { ground: 'brandInk', edge: 'brandInk', ink: 'panel' },
  trip: { ground: 'well', edge: 'brandInk', ink: 'brandInk', icon: 'bag-suitcase', word: 'Trip' },
};

const covers = (slot, half) => slot === half || slot === 'all';

/** The part of the tile that a slot covers: the top half, the bottom half or the whole. */
function Part({ slot, fill, size, icon, word }) {
  const { colors } = useTheme();
  const { corner, iconSize, worded } = SIZES[size];
  const [top, bottom] = [covers(slot, 'am'), covers(slot, 'pm')];
  const shape = {
    top: top ? 0 : '50%',
    bottom: bottom ? 0 : '50%',
    borderTopLeftRadius: top ? corner : 0,
    borderTopRightRadius: top ? corner : 0,
    borderBottomLeftRadius: bottom ? corner : 0,
    borderBottomRightRadius: bottom ? corner : 0,
    backgroundColor: colors[fill.ground],
    borderColor: colors[fill.edge] ?? 'transparent',
  };
  return (
    <View style={[styles.part, shape]}>
      {iconSize && <Icon name={icon} size={iconSize} color={fill.ink} />}
      {worded && word && (
        <Words variant="caption" color={fill.ink} numberOfLines={1}>
          {word}
        </Words>
      )}
    </View>
  );
}

/** The viewer's half over another rider's tile: a tick where both are free, a ring where not. */
function ViewerHalf({ half, shared, size }) {
  if (shared) return <Part slot={half} fill={FILLS.mine} size={size} icon="check-bold" />;
  return <Part slot={half} fill={{ ink: 'actionEdge' }} size={size} icon="circle-outline" />;
}

/**
 * Draws a slot. `over` is the viewer's own slot, laid over another rider's. It is a picture only:
 * the cell or row around it gives the words.
 */
export function HalfDayTile({ slot, over, tone = 'mine', size = 'medium', word, style }) {
  const { colors } = useTheme();
  const { width, height, corner } = SIZES[size];
  const fill = FILLS[tone];
  const viewerHalves = ['am', 'pm'].filter((half) => covers(over, half));
  // With one half of a whole day shared, the other half is drawn on its own.
  const ownSlot = slot === 'all' && over ? { am: 'pm', pm: 'am' }[over] : slot;
  const empty = {
    borderRadius: corner,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
  };
  return (
    <View aria-hidden style={[{ width, height }, !width && styles.stretched, style]}>
      <View style={[styles.empty, empty]} />
      {ownSlot && !covers(over, ownSlot) && (
        <Part
          slot={ownSlot}
          fill={fill}
          size={size}
          icon={fill.icon ?? SLOT_ICONS[ownSlot]}
          word={word ?? fill.word ?? SHORT_LABELS[ownSlot]}
        />
      )}
      {viewerHalves.map((half) => (
        <ViewerHalf key={half} half={half} shared={covers(slot, half)} size={size} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stretched: { alignSelf: 'stretch' },
  empty: { flex: 1, borderWidth: 1 },
  part: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
  },
});
