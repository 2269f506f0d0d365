import { router } from 'expo-router';

import { Button, EmptyState, PushedScreen } from '../../components';
import { TripCard } from '../../components/trips/TripCard';
import { usePerks } from '../../hooks/useMe';
import { useTrips } from '../../hooks/useTrips';
import { openPaywall } from '../../utils/paywall';

export default function TripsScreen() {
  const trips = useTrips();
  const perks = usePerks();
  const atLimit = trips.items.filter(({ status }) => status !== 'past').length >= perks.trips;
  const handleAdd = () => (atLimit ? openPaywall('limit_trips') : router.push('/trips/new'));

  return (
    <PushedScreen
      title="Trips"
      subtitle="Be found where you are going"
      backTo="/calendar"
      footer={<Button label="Add a trip" icon="plus" onPress={handleAdd} />}
      list={{
        query: trips,
        renderItem: (trip) => (
          <TripCard trip={trip} onPress={() => router.push(`/trips/${trip.id}`)} />
        ),
        empty: (
          <EmptyState
            icon="bag-suitcase-outline"
            title="No trips planned"
            message="Add one, and riders at that resort will see you on those dates."
          />
        ),
      }}
    />
  );
}
