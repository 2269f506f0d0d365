import { useLocalSearchParams } from 'expo-router';

import { EmptyState, PushedScreen, QueryState, Row, Section, whereIs } from '../../components';
import { AreaChip } from '../../components/calendar/AreaChip';
import { RiderRow } from '../../components/nearby/RiderRow';
import { NextStep } from '../../components/requests/NextStep';
import { useNextSteps } from '../../hooks/useNextSteps';
import { useSafety } from '../../hooks/useSafety';
import { useScope } from '../../hooks/useScope';
import { useTrip, useTripVisitors } from '../../hooks/useTrips';
import { dayRange } from '../../utils/dates';
import { TripSummary } from './TripSummary';

const NO_VISITORS = (
  <EmptyState
    icon="account-search-outline"
    title="No other trips overlap yet"
    message="Locals mark their free days two weeks ahead. Look in Find nearer the time."
  />
);

export default function TripScreen() {
  const { id } = useLocalSearchParams();
  const query = useTrip(id);
  const visitors = useTripVisitors(id);
  const steps = useNextSteps();
  const safety = useSafety();
  const reach = useScope();
  const trip = query.data;

  function renderRider(rider) {
    const ride = { resortId: trip.resortId, date: rider.startDate };
    return (
      <RiderRow
        rider={rider}
        detail={`With you ${dayRange(rider.startDate, rider.endDate)}`}
        icon="calendar-check-outline"
        about={ride}
        safety={safety}
      >
        <NextStep compact rider={rider} ride={{ ...ride, slot: 'all' }} steps={steps} />
      </RiderRow>
    );
  }

  return (
    <PushedScreen
      title="Trip"
      subtitle={trip && whereIs(trip.resort)}
      backTo="/trips"
      list={trip && { query: visitors, renderItem: renderRider, empty: NO_VISITORS }}
    >
      <QueryState query={query}>{() => <TripSummary trip={trip} />}</QueryState>
      {trip && <Section title="Also visiting" hint="Riders whose trips there overlap yours" />}
      {trip?.resort.area && (
        <Row>
          <AreaChip resort={trip.resort} {...reach} />
        </Row>
      )}
    </PushedScreen>
  );
}
