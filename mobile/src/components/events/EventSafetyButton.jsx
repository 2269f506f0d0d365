import { SafetyButton } from '../safety/SafetyButton';
import { hostOf } from './eventFacts';

/** Reports an event or blocks its host. The host has no use for it. */
export function EventSafetyButton({ event, myId, ...button }) {
  if (event.hostId === myId) return null;
  return (
    <SafetyButton
      rider={hostOf(event)}
      target={{ targetType: 'event', targetId: event.id }}
      {...button}
    />
  );
}
