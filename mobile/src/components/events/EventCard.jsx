import { router } from 'expo-router';
import { View } from 'react-native';

import { Card, Column, Tappable, Words } from '..';
import { useDateIn } from '../../context/time';
import { createStyles, useLargeText } from '../../theme';
import {
  clockTime,
  dayNumber,
  longWeekday,
  otherYear,
  shortDay,
  shortMonth,
} from '../../utils/dates';
import { dotted } from '../../utils/words';
import { EventBadges } from './EventBadges';
import { seatsOf, startOf } from './eventFacts';
import { EventSafetyButton } from './EventSafetyButton';

export function EventCard({ event, myId, safety }) {
  const styles = useStyles();
  const largeText = useLargeText();
  const { date, time } = startOf(event);
  const year = otherYear(date, useDateIn(event.resort));
  return (
    <Card variant="snug" style={styles.card}>
      <Tappable style={styles.summary} onPress={() => router.push(`/events/${event.id}`)}>
        {!largeText && (
          <View style={styles.leaf}>
            <Words variant="caption" color="actionInk">
              {shortMonth(date)}
            </Words>
            <Words variant="heading" color="actionInk">
              {dayNumber(date)}
            </Words>
          </View>
        )}
        <Column grow gap="xs">
          <Words variant="subheading">{event.title}</Words>
          <Words variant="small" color="inkSoft">
            {dotted(largeText || year ? shortDay(date) : longWeekday(date), year, clockTime(time))}
            {'\n'}
            {dotted(event.resort.name, seatsOf(event))}
          </Words>
          <EventBadges event={event} myId={myId} />
        </Column>
      </Tappable>
      <EventSafetyButton
        variant="plain"
        event={event}
        myId={myId}
        safety={safety}
        style={styles.shield}
      />
    </Card>
  );
}

const useStyles = createStyles(({ colors, corners, space }) => ({
  card: { flexDirection: 'row', gap: 0 },
  summary: { flex: 1, flexDirection: 'row', gap: space.md },
  shield: { margin: -space.sm, marginLeft: 0 },
  leaf: {
    alignSelf: 'flex-start',
    minWidth: 56,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.lg,
    backgroundColor: colors.actionWash,
  },
}));
