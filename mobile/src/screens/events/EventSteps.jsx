import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Button, Column, confirm, Row, Words } from '../../components';
import { useEventStep } from '../../hooks/useEvents';

const whyNotJoin = ({ womenOnly }, { gender }) =>
  womenOnly && gender !== 'woman'
    ? 'This event is for women only, so you cannot join it.'
    : 'This event is full. It opens again if someone leaves.';

/** What I can do about an event that is on: Join or Leave, or as its host Edit or Cancel. */
export function EventSteps({ event, me }) {
  const { mutate: take, isPending: busy } = useEventStep(event.id);

  async function handleCancel() {
    const sure = await confirm({
      title: 'Cancel this event?',
      message: 'Everyone who is going will be told. This cannot be undone.',
      confirmLabel: 'Cancel event',
      cancelLabel: 'Keep it',
      danger: true,
    });
    if (sure) take('cancel');
  }

  if (event.hostId === me.id) {
    return (
      <Row wrap>
        <Button
          variant="dangerSoft"
          label="Cancel event"
          busy={busy}
          style={styles.half}
          aria-haspopup="dialog"
          onPress={handleCancel}
        />
        <Button
          label="Edit"
          icon="pencil-outline"
          style={styles.half}
          onPress={() => router.push(`/events/${event.id}/edit`)}
        />
      </Row>
    );
  }

  const barred = !event.joined && !event.canJoin;
  const step = event.joined
    ? { label: 'Leave', variant: 'soft', onPress: () => take('leave') }
    : { label: 'Join', onPress: () => take('join') };
  return (
    <Column gap="sm">
      {barred && (
        <Words role="status" variant="small" color="inkSoft" centred>
          {whyNotJoin(event, me)}
        </Words>
      )}
      <Button {...step} busy={busy} disabled={barred} />
    </Column>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1 },
});
