import { useLocalSearchParams } from 'expo-router';

import { PushedScreen, QueryState } from '../../components';
import { useRiderOrCard } from '../../hooks/useRider';
import { RequestForm } from './RequestForm';
import { useAllowance } from './useRequests';

export default function ComposerScreen() {
  const { id, resortId, date, slot } = useLocalSearchParams();
  const rider = useRiderOrCard(id);
  const allowance = useAllowance();

  if (rider.data) {
    return (
      <RequestForm rider={rider.data} lookedAt={{ resortId, date, slot }} allowance={allowance} />
    );
  }
  return (
    <PushedScreen title="Ask to ride">
      <QueryState query={rider} />
    </PushedScreen>
  );
}
