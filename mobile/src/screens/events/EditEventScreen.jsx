import { Redirect, useLocalSearchParams } from 'expo-router';

import { PushedScreen, QueryState } from '../../components';
import { useEvent } from '../../hooks/useEvents';
import { useMe } from '../../hooks/useMe';
import { EventEditor } from './EventEditor';
import { EVENTS_TAB } from './paths';

export default function EditEventScreen() {
  const me = useMe();
  const query = useEvent(useLocalSearchParams().id);
  const event = query.data;

  if (event?.hostId === me.id) return <EventEditor event={event} />;
  if (event) return <Redirect href={`/events/${event.id}`} />;
  return (
    <PushedScreen title="Edit event" backTo={EVENTS_TAB}>
      <QueryState query={query} />
    </PushedScreen>
  );
}
