import { filtersInUse } from '@ski-buddy/rules';
import { router } from 'expo-router';

import { Button, Card, Column, EmptyState, ListRow, Section } from '../../components';
import { ridersFree } from '../../components/calendar/dayWords';
import { useOwnCalendar } from '../../hooks/useCalendar';
import { useMe, usePerks } from '../../hooks/useMe';
import { usePlanTrip } from '../../hooks/useTrips';
import { longDay, relativeDay } from '../../utils/dates';
import { roughDistance } from '../../utils/distance';
import { dotted } from '../../utils/words';
import { useNearbyResorts } from './useFind';

const MOST_DAYS = 3;

/** How I can be found at this resort: by marks where my tier allows them, and else by a trip. */
function useWaysToBeFound({ id: resortId, linkedIds }, onAddDays) {
  const { homeResortId } = useMe();
  const { anyResort } = usePerks();
  const planTrip = usePlanTrip();
  const hasTrip = useOwnCalendar().data?.trips.some((trip) => trip.resortId === resortId);

  const byMarks = { label: 'Add your availability', onPress: onAddDays };
  const byTrip = hasTrip
    ? { label: 'See my trips', onPress: () => router.push('/trips') }
    : { label: 'Plan a trip here', onPress: () => planTrip({ resortId }) };
  const atHome = linkedIds.includes(homeResortId);
  return atHome || anyResort
    ? {
        hint: 'Mark your days, and others will find you.',
        first: byMarks,
        second: !atHome && byTrip,
      }
    : { hint: 'Away from home, riders find you on the days of your trip.', first: byTrip };
}

/** An empty day, and the ways out of it: other days, other resorts, or fewer filters. */
export function NobodyFree({
  resort,
  search,
  turnout,
  onMark,
  today,
  onAddDays,
  onClearFilters,
  onPickDate,
  onPickResort,
}) {
  const ways = useWaysToBeFound(resort, onAddDays);
  const nearby = useNearbyResorts(search);
  const busy = (turnout?.days ?? []).filter(({ date, riders }) => riders > 0 && date >= today);
  const otherDays = [
    ...busy.filter(({ date }) => date > search.date),
    ...busy.filter(({ date }) => date < search.date),
  ].slice(0, MOST_DAYS);
  const filtered = filtersInUse(search).length > 0;

  return (
    <Column gap="xl">
      <EmptyState
        icon="weather-snowy"
        title="No riders free here that day"
        message={filtered ? 'At least, none who fit your filters.' : ways.hint}
        action={onMark ? { label: "I'm free that day", onPress: onMark } : ways.first}
      >
        {onMark && <Button variant="soft" {...ways.first} />}
        {filtered && <Button variant="outline" label="Clear filters" onPress={onClearFilters} />}
        {ways.second && <Button variant="soft" {...ways.second} />}
      </EmptyState>
      {otherDays.length > 0 && (
        <Section title="Days with riders">
          <Card variant="rows">
            {otherDays.map(({ date, riders }) => (
              <ListRow
                key={date}
                icon="calendar-outline"
                title={relativeDay(date, today, longDay)}
                detail={ridersFree(riders)}
                onPress={() => onPickDate(date)}
              />
            ))}
          </Card>
        </Section>
      )}
      {nearby.length > 0 && (
        <Section title="Nearby that day">
          <Card variant="rows">
            {nearby.map(({ resort, km, riders }) => (
              <ListRow
                key={resort.id}
                icon="image-filter-hdr"
                title={resort.name}
                detail={dotted(ridersFree(riders), `${roughDistance(km * 1000)} away`)}
                onPress={() => onPickResort(resort)}
              />
            ))}
          </Card>
        </Section>
      )}
    </Column>
  );
}
