import { TripEditor } from './TripEditor';

export default function NewTripScreen() {
  return <TripEditor />;
}
