import { daysBetween } from '@ski-buddy/rules';

import { Card, ListRow } from '..';
import { useDateIn } from '../../hooks/useToday';
import { createStyles } from '../../theme';
import { dayAndMonth, longDay, longWeekday, relativeDay } from '../../utils/dates';
import { WEEK } from '../../utils/fortnight';
import { dotted } from '../../utils/words';
import { slotWords } from '../calendar/dayWords';

/** The first half-day that we share. A weekday alone names it only within a week. */
export function NextChance({ ride: { date, slot }, resort, onPress }) {
  const styles = useStyles();
  const today = useDateIn(resort.timeZone);
  const day = relativeDay(date, today, daysBetween(today, date) < WEEK ? longWeekday : longDay);
  return (
    <Card variant="rows" style={styles.card}>
      <ListRow
        icon="calendar-star"
        tone="warm"
        title={`Next chance: ${day}${slot === 'all' ? ',' : ''} ${slotWords(slot)}`}
        detail={dotted(resort.name, dayAndMonth(date))}
        onPress={onPress}
      />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { borderColor: colors.actionEdge },
}));
