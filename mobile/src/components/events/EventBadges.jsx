import { Badge, Row } from '..';
import { useMinute } from '../../context/time';
import { isOn } from './eventFacts';

const STATES = {
  open: { label: 'Open', icon: 'account-plus-outline', tone: 'neutral' },
  full: { label: 'Full', icon: 'account-group', tone: 'caution' },
  cancelled: { label: 'Cancelled', icon: 'cancel', tone: 'alarm' },
  past: { label: 'Past', icon: 'history', tone: 'neutral' },
};

export function EventBadges({ event, myId }) {
  const hasStarted = useMinute() >= Date.parse(event.startsAt) && isOn(event);
  return (
    <Row wrap>
      <Badge {...STATES[event.state]} />
      {hasStarted && <Badge label="Already started" icon="clock-alert-outline" tone="caution" />}
      {event.womenOnly && <Badge label="Women only" icon="gender-female" tone="pro" />}
      {event.joined && isOn(event) && (
        <Badge label={event.hostId === myId ? 'Hosting' : 'Going'} icon="check" tone="good" />
      )}
    </Row>
  );
}
