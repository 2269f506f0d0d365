import { useLocalSearchParams } from 'expo-router';

import { PushedScreen, QueryState } from '../../components';
import { useTrip } from '../../hooks/useTrips';
import { TripEditor } from './TripEditor';

export default function EditTripScreen() {
  const query = useTrip(useLocalSearchParams().id);
  if (query.data) return <TripEditor trip={query.data} />;
  return (
    <PushedScreen title="Edit trip" backTo="/trips">
      <QueryState query={query} />
    </PushedScreen>
  );
}
