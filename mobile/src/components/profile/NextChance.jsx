import { daysBetween } from '@ski-buddy/rules';

import { Card, ListRow } from '..';
import { useDateIn } from '../../context/time';
import { createStyles } from '../../theme';
import { dayAndMonth, longDay, longWeekday, relativeDay } from '../../utils/dates';
import { WEEK } from '../../utils/fortnight';
import { dotted } from '../../utils/words';
import { slotWords } from '../calendar/dayWords';

/** "Thursday afternoon". A weekday alone names a day only within a week. */
function whenIs({ date, slot }, today) {
  const day = relativeDay(date, today, daysBetween(today, date) < WEEK ? longWeekday : longDay);
  if (slot === 'all') return `${day}, all day`;
  return `${date === today ? 'This' : day} ${slotWords(slot)}`;
}

/** The first half-day that we share. */
export function NextChance({ ride, resort, onPress }) {
  const styles = useStyles();
  const today = useDateIn(resort);
  return (
    <Card variant="rows" style={styles.card}>
      <ListRow
        icon="calendar-star"
        tone="warm"
        title={`Next chance: ${whenIs(ride, today)}`}
        detail={dotted(resort.name, dayAndMonth(ride.date))}
        onPress={onPress}
      />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { borderColor: colors.actionEdge },
}));
