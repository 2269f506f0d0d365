import { router } from 'expo-router';

import { Card, ListRow } from '../../components';
import { seatsOf, startOf } from '../../components/events/eventFacts';
import { SERVER_URL } from '../../config/serverUrl';
import { useJoinRoom } from '../../hooks/useChats';
import { useEvents } from '../../hooks/useEvents';
import { shareWithFriend } from '../../services/shareWithFriend';
import { clockTime, longDay } from '../../utils/dates';
import { dotted } from '../../utils/words';

const MOST_EVENTS = 2;

/** The link holds a resort and a date, and nothing about any rider. */
const invite = (resort, date) =>
  shareWithFriend(
    `Ride at ${resort.name} on ${longDay(date)}? ${SERVER_URL}/app/?resortId=${resort.id}&date=${date}`,
  );

/** What there is beside the riders listed: that day's events where none are free, the room, a friend. */
export function OtherWays({ resort, date, nobodyFree }) {
  const events = useEvents({ resortId: resort.id, date }, nobodyFree).items.filter(
    (event) => nobodyFree && event.canJoin,
  );
  const joining = useJoinRoom();
  return (
    <Card variant="rows">
      {events.slice(0, MOST_EVENTS).map((event) => (
        <ListRow
          key={event.id}
          icon="flag-variant-outline"
          tone="warm"
          title={event.title}
          detail={dotted(`Event at ${clockTime(startOf(event).time)}`, seatsOf(event))}
          onPress={() => router.push(`/events/${event.id}`)}
        />
      ))}
      <ListRow
        icon="forum-outline"
        title={`Ask in the ${resort.name} room`}
        onPress={() => joining.mutate({ type: 'resort', refId: resort.id })}
      />
      <ListRow
        icon="share-variant-outline"
        title="Invite someone"
        detail="Share a link to this resort and day"
        onPress={() => invite(resort, date)}
      />
    </Card>
  );
}
