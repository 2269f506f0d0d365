import { memo } from 'react';
import { View } from 'react-native';

import { HalfDayTile, Icon, Words } from '../../components';
import { DayButton } from '../../components/calendar/DayButton';
import { DayNumber } from '../../components/calendar/DayNumber';
import { dayDetails, ownSlotWords, SLOT_CHOICES, spoken } from '../../components/calendar/dayWords';
import { RideMark } from '../../components/calendar/RideMark';
import { createStyles } from '../../theme';
import { longDay } from '../../utils/dates';
import { useStrokeOn } from './useMarkEditor';
import { useMark } from './useMarks';

const SLOTS_BY_KEY = { 1: 'am', 2: 'pm', 3: 'all', 0: null, Backspace: null, Delete: null };

const READER_ACTIONS = SLOT_CHOICES.map(({ label }) => ({ name: label, label }));

/** My mark here comes first, then a trip, then a mark at another resort. */
function tileFor(slot, { tripTo, slotElsewhere }) {
  if (slot) return { slot };
  return tripTo
    ? { slot: 'all', tone: 'trip', word: tripTo }
    : { slot: slotElsewhere, tone: 'theirs' };
}

function cornerIconFor(slot, waiting, { tripTo, markedAt }) {
  if (waiting) return 'clock-outline';
  if (markedAt) return 'map-marker';
  return slot && tripTo ? 'bag-suitcase' : null;
}

/** One day of the grid. Memoised by hand, as the compiler does not do so for the items of a list. */
export const DayCell = memo(function DayCell({ editor, ...day }) {
  const styles = useStyles();
  const { date, isToday, saved, riders, partnerNames } = day;
  const mark = useMark(editor.resortId, date, saved);
  const painted = useStrokeOn(editor, date);
  const slot = painted === undefined ? mark.slot : painted;
  const cornerIcon = cornerIconFor(slot, mark.waiting, day);
  const countInk = partnerNames ? 'goodInk' : 'inkSoft';

  function handleKeyDown({ key, ctrlKey, metaKey }) {
    if (key in SLOTS_BY_KEY && !ctrlKey && !metaKey) editor.set(date, SLOTS_BY_KEY[key]);
  }

  function handleReaderAction({ nativeEvent }) {
    editor.set(date, SLOT_CHOICES.find(({ label }) => label === nativeEvent.actionName).value);
  }

  return (
    <DayButton
      repeatable
      label={spoken(
        longDay(date),
        ownSlotWords(slot, day),
        ...dayDetails(day),
        mark.waiting && 'waiting to be saved',
      )}
      aria-current={isToday ? 'date' : undefined}
      accessibilityActions={READER_ACTIONS}
      onAccessibilityAction={handleReaderAction}
      onKeyDown={handleKeyDown}
      onPress={() => editor.press(date)}
      style={[styles.cell, painted !== undefined && styles.painted]}
    >
      <DayNumber date={date} isToday={isToday} />
      <View>
        <HalfDayTile size="large" {...tileFor(slot, day)} />
        {day.rideWords ? (
          <RideMark photo={day.ridePhoto} confirmed={day.rideConfirmed} style={styles.ride} />
        ) : null}
        {cornerIcon && (
          <View style={[styles.corner, mark.waiting && styles.waiting]}>
            <Icon name={cornerIcon} size={13} color={mark.waiting ? 'cautionInk' : 'brandInk'} />
          </View>
        )}
      </View>
      <View style={[styles.count, (!riders || day.rideWords) && styles.unseen]}>
        <Icon name={partnerNames ? 'account-heart' : 'account'} size={13} color={countInk} />
        <Words variant="caption" color={countInk}>
          {riders > 999 ? '999+' : (riders ?? 0)}
        </Words>
      </View>
    </DayButton>
  );
});

const useStyles = createStyles(({ colors, corners }) => ({
  cell: { gap: 2, padding: 2, borderRadius: corners.md, userSelect: 'none' },
  painted: { backgroundColor: colors.actionWash },
  corner: {
    position: 'absolute',
    top: -4,
    right: -3,
    padding: 1,
    borderRadius: corners.pill,
    borderWidth: 1,
    borderColor: colors.brandInk,
    backgroundColor: colors.panel,
  },
  ride: { position: 'absolute', bottom: -19, alignSelf: 'center' },
  waiting: { borderColor: colors.cautionInk, backgroundColor: colors.cautionWash },
  count: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  // An empty count keeps its room, so that no row moves when the counts arrive.
  unseen: { opacity: 0 },
}));
