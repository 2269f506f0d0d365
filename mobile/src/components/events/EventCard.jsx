import { router } from 'expo-router';
import { View } from 'react-native';

import { createStyles, useLargeText } from '../../theme';
import { clockTime, dayNumber, longWeekday, shortDay, shortMonth } from '../../utils/dates';
import { dotted } from '../../utils/words';
import { Card, Column, Row, Words } from '..';
import { EventBadges } from './EventBadges';
import { seatsOf, startOf } from './eventFacts';

export function EventCard({ event, myId }) {
  const styles = useStyles();
  const largeText = useLargeText();
  const { date, time } = startOf(event);
  return (
    <Card variant="snug" onPress={() => router.push(`/events/${event.id}`)}>
      <Row gap="md" style={styles.top}>
        {!largeText && (
          <View style={styles.leaf}>
            <Words variant="caption" color="actionInk" maxScale={1.2}>
              {shortMonth(date)}
            </Words>
            <Words variant="heading" color="actionInk" maxScale={1.2}>
              {dayNumber(date)}
            </Words>
          </View>
        )}
        <Column grow gap="xs">
          <Words variant="subheading">{event.title}</Words>
          <Words variant="small" color="inkSoft">
            {dotted(largeText ? shortDay(date) : longWeekday(date), clockTime(time))}
            {'\n'}
            {dotted(event.resort.name, seatsOf(event))}
          </Words>
          <EventBadges event={event} myId={myId} />
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors, corners }) => ({
  top: { alignItems: 'flex-start' },
  leaf: {
    width: 56,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.lg,
    backgroundColor: colors.actionWash,
  },
}));
