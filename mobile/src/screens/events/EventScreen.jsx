import { useLocalSearchParams } from 'expo-router';

import { goBack, PushedScreen, QueryState } from '../../components';
import { EventDetails } from '../../components/events/EventDetails';
import { isOn } from '../../components/events/eventFacts';
import { EventSafetyButton } from '../../components/events/EventSafetyButton';
import { RiderRow } from '../../components/nearby/RiderRow';
import { useEvent } from '../../hooks/useEvents';
import { useMe } from '../../hooks/useMe';
import { useSafety } from '../../hooks/useSafety';
import { EventSteps } from './EventSteps';
import { EVENTS_TAB } from './paths';

export default function EventScreen() {
  const me = useMe();
  const query = useEvent(useLocalSearchParams().id);
  const event = query.data;
  const safety = useSafety();
  // Blocking the host takes the whole event away.
  const hostSafety = useSafety({ onBlocked: () => goBack(EVENTS_TAB) });

  function renderAttendee(rider) {
    const isHost = rider.id === event.hostId;
    return (
      <RiderRow
        rider={rider}
        isMe={rider.id === me.id}
        detail={isHost && 'Host'}
        icon="flag-variant-outline"
        about={{ resortId: event.resortId }}
        safety={isHost ? hostSafety : safety}
      />
    );
  }

  return (
    <PushedScreen
      title="Event"
      backTo={EVENTS_TAB}
      actions={event && <EventSafetyButton event={event} myId={me.id} safety={hostSafety} />}
      footer={event && isOn(event) && <EventSteps event={event} me={me} />}
      list={event && { query, items: event.attendees, renderItem: renderAttendee }}
    >
      <QueryState query={query}>{() => <EventDetails event={event} myId={me.id} />}</QueryState>
    </PushedScreen>
  );
}
