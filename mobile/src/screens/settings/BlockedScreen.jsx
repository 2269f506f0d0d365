import { confirm, EmptyState, PushedScreen } from '../../components';
import { PersonCard } from '../../components/settings/PersonCard';
import { useBlockedRiders, useUnblock } from '../../hooks/useSafety';
import { showToast } from '../../services/toasts';
import { dayOfInstant } from '../../utils/dates';

const askToUnblock = ({ displayName }) =>
  confirm({
    icon: 'account-check-outline',
    title: `Unblock ${displayName}?`,
    message: 'Unless they have blocked you too, you see each other again and any chat comes back.',
    confirmLabel: 'Unblock',
  });

export default function BlockedScreen() {
  const blocked = useBlockedRiders();
  const unblock = useUnblock({
    onSuccess: (_answer, { displayName }) =>
      showToast({ message: `${displayName} is unblocked`, tone: 'good' }),
  });

  async function handleUnblock(rider) {
    if (await askToUnblock(rider)) unblock.mutate(rider);
  }

  return (
    <PushedScreen
      title="Blocked riders"
      subtitle="You and they cannot see each other"
      backTo="/settings"
      list={{
        query: blocked,
        renderItem: (rider) => (
          <PersonCard
            name={rider.displayName}
            detail={`Blocked on ${dayOfInstant(rider.createdAt)}`}
            action={{
              label: 'Unblock',
              'aria-haspopup': 'dialog',
              busy: unblock.isPending && unblock.variables.id === rider.id,
              onPress: () => handleUnblock(rider),
            }}
          />
        ),
        empty: (
          <EmptyState
            icon="cancel"
            title="You have not blocked anyone"
            message="You can block a rider from their profile, request or chat."
          />
        ),
      }}
    />
  );
}
