import { router, useLocalSearchParams } from 'expo-router';

import { EmptyState, PushedScreen, QueryState } from '../../components';
import { useRides } from '../../hooks/useRides';
import { RideDetails } from './RideDetails';

/** One of a pair's rides: the one that the address names, or else their next. */
export default function RideScreen() {
  const { id, ride: rideId } = useLocalSearchParams();
  const query = useRides(id);
  const ride = query.data?.find((each) => !rideId || each.id === rideId);

  if (ride) return <RideDetails ride={ride} others={query.data.filter((each) => each !== ride)} />;
  return (
    <PushedScreen title="Ride" backTo={`/chats/${id}`}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon="calendar-remove-outline"
            title={rideId ? 'This ride is over or called off' : 'No ride is planned'}
            action={{ label: 'Plan a ride', onPress: () => router.replace(`/chats/${id}/propose`) }}
          />
        )}
      </QueryState>
    </PushedScreen>
  );
}
