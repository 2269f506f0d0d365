import { shiftDay } from '@ski-buddy/rules';
import { StyleSheet } from 'react-native';

import { announce, Chip, Row, showToast } from '..';
import { useBrush } from '../../hooks/useMarkEditor';
import { space } from '../../theme';
import { isWeekend, setTo, usualDaysIn, WEEK } from '../../utils/fortnight';
import { counted } from '../../utils/words';

function report(changed) {
  if (changed > 0) announce(`${counted(changed, 'day')} changed`);
  else showToast({ message: 'Your days are already like that.' });
}

/** One tap for many days. None of them marks a day on which the rider is away on a trip. */
export function Shortcuts({ editor, days, usualWeek, onSetUpUsualWeek }) {
  const slot = useBrush(editor)?.slot ?? 'all';
  const dates = days.map(({ date }) => date);
  const open = days.filter(({ away }) => !away).map(({ date }) => date);
  const weekdays = open.filter((date) => !isWeekend(date));
  const weekTwo = open.filter((date) => date >= dates[WEEK]);
  const asWeekOne = (date) => ({ date, slot: editor.markOf(shiftDay(date, -WEEK)) });

  function handleUsualWeek() {
    if (!usualWeek.slots) return onSetUpUsualWeek();
    report(editor.fill(usualDaysIn(open, usualWeek.slots)));
    usualWeek.settleOffer();
  }

  const chip = (label, daysToSet) => (
    <Chip label={label} style={styles.chip} onPress={() => report(editor.apply(daysToSet()))} />
  );

  return (
    <Row wrap role="group" aria-label="Shortcuts">
      {chip('Weekends', () => setTo(open.filter(isWeekend), slot))}
      {chip('Weekdays', () => setTo(weekdays, slot))}
      <Chip label="Usual week" style={styles.chip} onPress={handleUsualWeek} />
      {chip('Copy week 1 to week 2', () => weekTwo.map(asWeekOne))}
      {chip('Clear', () => setTo(dates, null))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, paddingHorizontal: space.sm },
});
