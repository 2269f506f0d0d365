import { Callout, Card, Column, ListRow, Section, whereIs, Words } from '..';
import { useDateIn } from '../../context/time';
import { clockTime, longDay, otherYear } from '../../utils/dates';
import { dotted } from '../../utils/words';
import { EventBadges } from './EventBadges';
import { isOn, seatsOf, startOf } from './eventFacts';

/** All that comes above the list of who is going. */
export function EventDetails({ event, myId }) {
  const { date, time } = startOf(event);
  const year = otherYear(date, useDateIn(event.resort));
  return (
    <>
      <Card>
        <Column gap="sm">
          <Words variant="heading" level={2}>
            {event.title}
          </Words>
          <EventBadges event={event} myId={myId} />
        </Column>
        <Column>
          <ListRow
            icon="clock-outline"
            title={dotted(longDay(date), year)}
            detail={`${clockTime(time)}, resort time`}
          />
          <ListRow
            icon="image-filter-hdr"
            title={event.resort.name}
            detail={whereIs(event.resort)}
          />
          <ListRow
            icon="map-marker-outline"
            title={event.meetPoint ?? 'Shown to women only'}
            detail="Meeting point"
          />
        </Column>
      </Card>
      {event.joined && isOn(event) && (
        <Callout icon="shield-check-outline">
          Meet in a public place, and tell a friend about your plans.
        </Callout>
      )}
      <Section
        title={seatsOf(event)}
        hint={event.womenOnly && 'Only women see who is going. Gender is self-declared.'}
      />
    </>
  );
}
