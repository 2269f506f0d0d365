import { sharedSlot, slotAcross, slotLeftOf, windowFrom } from '@ski-buddy/rules';
import { StyleSheet, View } from 'react-native';

import { Column, HalfDayTile, Icon, ListRow, Row, Tappable, Words } from '..';
import { SLOT_LABELS } from '../../config/labels';
import { useDateIn, useMinute } from '../../context/time';
import { FIRST_WEEKDAY, longDay } from '../../utils/dates';
import { weeksOf } from '../../utils/fortnight';
import { DayNumber } from '../calendar/DayNumber';
import { slotWords, spoken } from '../calendar/dayWords';
import { ResortDayNote } from '../calendar/ResortDayNote';
import { CardInset, useWeekFits, WeekCard, WeekdayNames, WeekRows } from '../calendar/WeekGrid';

function wordsFor({ theirs, mine, shared, visiting }) {
  return spoken(
    SLOT_LABELS[theirs] ?? 'Not free',
    visiting && 'visiting',
    mine && `you ${slotWords(mine)}`,
    shared && `shared ${slotWords(shared)}`,
  );
}

function Key({ label, children }) {
  return (
    <Row gap="xs">
      {children}
      <Words variant="small" color="inkSoft">
        {label}
      </Words>
    </Row>
  );
}

function Legend({ name }) {
  return (
    <Row wrap gap="lg" aria-hidden style={styles.legend}>
      <Key label="Both">
        <Icon name="checkbox-marked" color="actionEdge" />
      </Key>
      <Key label={name}>
        <Icon name="square-rounded" />
      </Key>
      <Key label="Only you">
        <Icon name="circle-outline" size={16} color="actionEdge" />
      </Key>
    </Row>
  );
}

/** A rider's 14 days at a resort with mine over them. `onPick` gets a day that they are free. */
export function SharedCalendar({ rider, resort, onPick }) {
  const fits = useWeekFits();
  const today = useDateIn(resort);
  const now = useMinute();
  const dates = windowFrom(today);

  function dayOn(date) {
    const isThis = (day) => day.date === date && day.resortId === resort.id;
    const { slot: theirs, visiting } = rider.calendar.find(isThis) ?? {};
    const mine = slotAcross(rider.myCalendar, resort.linkedIds, date) ?? undefined;
    const shared = sharedSlot(theirs, mine);
    const leftOf = (slot) => slotLeftOf({ date, slot }, resort, now);
    const ride = { resortId: resort.id, date, slot: leftOf(shared) ?? leftOf(theirs) };
    const onPress = ride.slot && onPick ? () => onPick(ride) : undefined;
    return { date, theirs, mine, shared, visiting, onPress };
  }

  const tileOf = ({ theirs, mine, visiting }, style) => (
    <HalfDayTile slot={theirs} over={mine} tone={visiting ? 'trip' : 'theirs'} style={style} />
  );

  function renderCell(date) {
    const day = dayOn(date);
    const Cell = day.onPress ? Tappable : View;
    return (
      <Cell
        accessible
        role={day.onPress ? 'button' : 'img'}
        aria-label={spoken(longDay(date), wordsFor(day))}
        onPress={day.onPress}
        style={styles.cell}
      >
        <DayNumber date={date} isToday={date === today} />
        {tileOf(day)}
      </Cell>
    );
  }

  const renderRow = (day) => (
    <ListRow
      key={day.date}
      start={tileOf(day, styles.rowTile)}
      title={longDay(day.date)}
      detail={wordsFor(day)}
      end={null}
      onPress={day.onPress}
    />
  );

  const weeks = weeksOf(dates, FIRST_WEEKDAY);
  return (
    <WeekCard>
      {fits && (
        <Column>
          <WeekdayNames weeks={weeks} />
          <WeekRows weeks={weeks} renderDay={renderCell} />
        </Column>
      )}
      <CardInset>
        {fits ? <Legend name={rider.displayName} /> : dates.map(dayOn).map(renderRow)}
        <ResortDayNote resort={resort} color="inkSoft" />
      </CardInset>
    </WeekCard>
  );
}

const styles = StyleSheet.create({
  cell: { gap: 2, paddingHorizontal: 2, paddingTop: 6 },
  rowTile: { width: 40, alignSelf: 'center' },
  legend: { justifyContent: 'center', rowGap: 4 },
});
