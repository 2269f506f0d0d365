import { router } from 'expo-router';

import { Card, EmptyState, PushedScreen } from '../../components';
import { PlanRow } from '../../components/calendar/ComingUp';
import { useComingUp } from './useComingUp';

const renderItem = (plan) => (
  <Card variant="rows">
    <PlanRow plan={plan} />
  </Card>
);

export default function ComingUpScreen() {
  const empty = (
    <EmptyState
      icon="calendar-month-outline"
      title="Nothing planned yet"
      message="Your rides, and the events that you join, show here."
      action={{ label: 'Find riders', onPress: () => router.navigate('/') }}
    />
  );
  return (
    <PushedScreen
      title="Coming up"
      subtitle="Times are the resort's"
      backTo="/calendar"
      list={{ query: useComingUp(), renderItem, empty }}
    />
  );
}
