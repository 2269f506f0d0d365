import { useLocalSearchParams } from 'expo-router';

import { PushedScreen, QueryState } from '../../components';
import { useAllowance } from '../../hooks/useRequests';
import { useRiderOrCard } from '../../hooks/useRider';
import { RequestForm } from './RequestForm';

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
