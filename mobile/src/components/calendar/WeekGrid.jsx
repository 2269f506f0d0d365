import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, Words } from '..';
import { space, useLargeText } from '../../theme';
import { shortWeekday } from '../../utils/dates';

// Narrower than this, seven days in a row would each be too small for a thumb.
const NARROWEST = 360;

/** Whether a week fits in a row. Where it does not, the days are a list. */
export function useWeekFits() {
  const { width } = useWindowDimensions();
  return !useLargeText() && width >= NARROWEST;
}

/** A card with margins slim enough for a week. `CardInset` gives other content the usual ones. */
export const WeekCard = (props) => <Card variant="snug" style={styles.card} {...props} />;

export const CardInset = (props) => <View style={styles.inset} {...props} />;

export function WeekdayNames({ weeks }) {
  // The second row of a fortnight is always a whole week.
  return (
    <View aria-hidden style={styles.week}>
      {weeks[1].map((date) => (
        <Words key={date} variant="caption" color="inkSoft" centred style={styles.day}>
          {shortWeekday(date)}
        </Words>
      ))}
    </View>
  );
}

/** Rows from `weeksOf`, with `renderDay(date)` in each place that has a date. */
export function WeekRows({ weeks, renderDay }) {
  return weeks.map((week) => (
    <View key={week.findLast(Boolean)} style={styles.week}>
      {week.map((date, column) => (
        <View key={date ?? column} style={styles.day}>
          {date && renderDay(date)}
        </View>
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.sm },
  inset: { paddingHorizontal: space.sm, gap: space.md },
  week: { flexDirection: 'row' },
  day: { flex: 1 },
});
