import { shiftDay } from '@ski-buddy/rules';
import { StyleSheet } from 'react-native';

import { announce, Chip, Row } from '../../components';
import { showToast } from '../../services/toasts';
import { space } from '../../theme';
import { isWeekend, setTo, usualDaysIn, WEEK } from '../../utils/fortnight';
import { counted } from '../../utils/words';
import { useBrush } from './useMarkEditor';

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
  const onTrip = (date) => days[dates.indexOf(date)].tripTo;

  // A trip's unmarked day is no blank: it is neither copied as one, nor given one.
  const copyOfWeekOne = () =>
    open
      .filter((date) => date >= dates[WEEK])
      .flatMap((date) => {
        const source = shiftDay(date, -WEEK);
        const mark = editor.markOf(source);
        return !mark && (onTrip(source) || onTrip(date)) ? [] : { date, slot: mark };
      });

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
      {chip('Copy week 1 to week 2', copyOfWeekOne)}
      {chip('Clear', () => setTo(dates, null))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, paddingHorizontal: space.sm },
});
