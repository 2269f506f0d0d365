import { router } from 'expo-router';

import { Button, EmptyState, PushedScreen } from '../../components';
import { TripCard } from '../../components/trips/TripCard';
import { usePlanTrip, useTrips } from '../../hooks/useTrips';

export default function TripsScreen() {
  const trips = useTrips();
  const planTrip = usePlanTrip();

  return (
    <PushedScreen
      title="Trips"
      subtitle="Be found where you are going"
      backTo="/calendar"
      footer={<Button label="Add a trip" icon="plus" onPress={() => planTrip()} />}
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
