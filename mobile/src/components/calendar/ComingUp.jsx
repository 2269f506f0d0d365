import { router } from 'expo-router';

import { Button, Card, ListRow, Section } from '..';
import { useDateIn } from '../../context/time';
import { dotted } from '../../utils/words';
import { startOf } from '../events/eventFacts';
import { whenIs } from '../requests/rideWords';
import { RideRow } from '../rides/RideRow';

const SHOWN = 3;

function EventRow({ event }) {
  return (
    <ListRow
      icon="account-group-outline"
      tone="warm"
      title={whenIs(startOf(event), useDateIn(event.resort))}
      detail={dotted(event.title, event.resort.name)}
      onPress={() => router.push(`/events/${event.id}`)}
    />
  );
}

/** A ride, which opens its chat, or an event. */
export const PlanRow = ({ plan }) =>
  plan.rider ? <RideRow ride={plan} href={`/chats/${plan.chatId}`} /> : <EventRow event={plan} />;

/** The first few of my rides and events. */
export function ComingUp({ plans }) {
  const seeAll = plans.length > SHOWN && (
    <Button
      compact
      variant="plain"
      label={`See all ${plans.length}`}
      onPress={() => router.push('/coming-up')}
    />
  );
  return (
    <Section title="Coming up" action={seeAll}>
      <Card variant="rows" role="group" aria-label="Coming up">
        {plans.slice(0, SHOWN).map((plan) => (
          <PlanRow key={plan.id} plan={plan} />
        ))}
      </Card>
    </Section>
  );
}
