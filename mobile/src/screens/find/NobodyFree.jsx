import { filtersInUse } from '@ski-buddy/rules';

import { Button, Card, Column, EmptyState, ListRow, Section } from '../../components';
import { ridersFree } from '../../components/calendar/dayWords';
import { useNearbyResorts } from '../../hooks/useFind';
import { longDay, relativeDay } from '../../utils/dates';
import { roughDistance } from '../../utils/distance';
import { dotted } from '../../utils/words';

const MOST_DAYS = 3;

/** An empty day, and the ways out of it: other days, other resorts, or fewer filters. */
export function NobodyFree({
  search,
  company,
  today,
  onAddDays,
  onPlanTrip,
  onClearFilters,
  onPickDate,
  onPickResort,
}) {
  const nearby = useNearbyResorts(search);
  const busy = (company?.days ?? []).filter(({ date, riders }) => riders > 0 && date >= today);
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
        message={
          filtered
            ? 'At least, none who fit your filters.'
            : 'Mark your days, and others will find you.'
        }
        action={{ label: 'Add your availability', onPress: onAddDays }}
      >
        {filtered && <Button variant="outline" label="Clear filters" onPress={onClearFilters} />}
        {onPlanTrip && <Button variant="soft" label="Plan a trip here" onPress={onPlanTrip} />}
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
