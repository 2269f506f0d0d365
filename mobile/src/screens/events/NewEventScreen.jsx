import { useLocalSearchParams } from 'expo-router';

import { EventEditor } from './EventEditor';

export default function NewEventScreen() {
  const { resortId, date } = useLocalSearchParams();
  return <EventEditor suggested={{ resortId, date }} />;
}
