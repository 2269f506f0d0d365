import { useLocalSearchParams } from 'expo-router';

import { TripEditor } from './TripEditor';

export default function NewTripScreen() {
  return <TripEditor suggestedResortId={useLocalSearchParams().resortId} />;
}
