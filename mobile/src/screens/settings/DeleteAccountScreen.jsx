import { DAY, DELETED_RIDER_NAME, LIFETIMES } from '@ski-buddy/rules';

import { Button, confirm, ListRow, PushedScreen } from '../../components';
import { RowGroup } from '../../components/settings/RowGroup';
import { useDeleteMe } from '../../hooks/useMe';

const WHAT_GOES = [
  { icon: 'account-remove-outline', title: 'Your profile, photos and location' },
  { icon: 'calendar-remove-outline', title: 'Your free days, trips and open requests' },
  { icon: 'flag-remove-outline', title: 'The events you host, and your seats at others' },
  { icon: 'star-four-points-outline', title: 'Any Pro time that you have left' },
];

const WHAT_STAYS = [
  {
    icon: 'message-text-outline',
    title: 'Messages you sent',
    detail: `Others still see them, from “${DELETED_RIDER_NAME}”. Your chats are closed.`,
  },
  {
    icon: 'shield-outline',
    title: 'Evidence for reports about you',
    detail: `Only moderators see it, for at most ${LIFETIMES.evidence / DAY} days.`,
  },
  {
    icon: 'fingerprint',
    title: 'A scrambled form of your sign-in, for a year',
    detail: 'Signing up again does not undo a block or a suspension, or bring a second free trial.',
  },
];

const askToDelete = () =>
  confirm({
    icon: 'trash-can-outline',
    title: 'Delete your account for good?',
    message: 'This happens at once and cannot be undone.',
    confirmLabel: 'Delete for good',
    cancelLabel: 'Keep my account',
    danger: true,
  });

export default function DeleteAccountScreen() {
  const deletion = useDeleteMe();

  async function handleDelete() {
    if (await askToDelete()) deletion.mutate();
  }

  return (
    <PushedScreen
      title="Delete account"
      backTo="/settings"
      footer={
        <Button
          label="Delete my account"
          variant="danger"
          busy={deletion.isPending}
          aria-haspopup="dialog"
          onPress={handleDelete}
        />
      }
    >
      <RowGroup title="Removed at once">
        {WHAT_GOES.map((row) => (
          <ListRow key={row.title} tone="warm" {...row} />
        ))}
      </RowGroup>
      <RowGroup title="What stays">
        {WHAT_STAYS.map((row) => (
          <ListRow key={row.title} {...row} />
        ))}
      </RowGroup>
    </PushedScreen>
  );
}
