import { useLocalSearchParams } from 'expo-router';

import { EmptyState, PushedScreen, QueryState } from '../../components';
import { useChat } from '../../hooks/useChats';
import { useRides } from '../../hooks/useRides';
import { RideEditor } from './RideEditor';

export default function ProposeRideScreen() {
  const { id, ride: rideId } = useLocalSearchParams();
  const chat = useChat(id);
  const rides = useRides();

  if (rides.data && chat.data?.open && chat.data.rider) {
    return <RideEditor chat={chat.data} myRides={rides.data} rideId={rideId} />;
  }
  return (
    <PushedScreen title="Plan a ride" backTo={`/chats/${id}`}>
      <QueryState query={rides.data ? chat : rides}>
        {() => <EmptyState icon="lock-outline" title="A ride needs an open chat with a rider" />}
      </QueryState>
    </PushedScreen>
  );
}
