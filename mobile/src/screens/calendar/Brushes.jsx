import { View } from 'react-native';

import { HalfDayTile, Icon, Tappable, Words } from '../../components';
import { SLOT_CHOICES, slotWords } from '../../components/calendar/dayWords';
import { createStyles } from '../../theme';
import { useBrush } from './useMarkEditor';

const OPTIONS = [
  { label: 'Cycle', brush: null, icon: 'gesture-tap' },
  ...SLOT_CHOICES.map(({ value, label }) => ({ label, brush: { slot: value } })),
];

export function BrushHint({ editor }) {
  const brush = useBrush(editor);
  return (
    <Words variant="small" color="inkSoft" centred>
      {brush
        ? `Tap or drag across days to make them ${slotWords(brush.slot)}.`
        : 'Tap a day to change it, or drag across several.'}
    </Words>
  );
}

/** What a tap or a drag does to a day. */
export function Brushes({ editor }) {
  const styles = useStyles();
  const chosen = useBrush(editor);
  return (
    <View role="radiogroup" aria-label="Mark days as" style={styles.track}>
      {OPTIONS.map(({ label, brush, icon }) => (
        <Tappable
          key={label}
          role="radio"
          aria-checked={brush === chosen}
          onPress={() => editor.pickBrush(brush)}
          style={[styles.option, brush === chosen && styles.chosen]}
        >
          {icon ? <Icon name={icon} size={24} /> : <HalfDayTile slot={brush.slot} size="small" />}
          <Words variant="caption" color={brush === chosen ? 'ink' : 'inkSoft'}>
            {label}
          </Words>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, corners, space }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.xs,
    borderRadius: corners.lg,
    backgroundColor: colors.well,
  },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.xs,
    borderRadius: corners.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.outline, backgroundColor: colors.panel },
}));
