import { View } from 'react-native';

import { Words } from '..';
import { createStyles } from '../../theme';
import { dayNumber } from '../../utils/dates';

/** The day of the month over a tile. Today's sits in a pill. */
export function DayNumber({ date, isToday }) {
  const styles = useStyles();
  return (
    <View style={[styles.pill, isToday && styles.today]}>
      <Words variant="label" color={isToday ? 'panel' : 'ink'} centred>
        {dayNumber(date)}
      </Words>
    </View>
  );
}

const useStyles = createStyles(({ colors, corners }) => ({
  pill: { alignSelf: 'center', minWidth: 30, borderRadius: corners.pill },
  today: { backgroundColor: colors.brandInk },
}));
