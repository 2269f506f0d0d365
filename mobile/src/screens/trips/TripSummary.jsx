import { tripCovers } from '@ski-buddy/rules';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Button, Callout, confirm, goBack, Row } from '../../components';
import { TripCard } from '../../components/trips/TripCard';
import { offerToCallOff } from '../../hooks/useRides';
import { useDeleteTrip } from '../../hooks/useTrips';
import { openPaywall } from '../../utils/paywall';

export function TripSummary({ trip }) {
  const removal = useDeleteTrip({
    onSuccess() {
      goBack('/trips');
      offerToCallOff(({ resort, date }) =>
        resort.linkedIds.some((resortId) => tripCovers(trip, { resortId, date })),
      );
    },
  });

  async function handleDelete() {
    const sure = await confirm({
      title: 'Delete this trip?',
      message: `Riders at ${trip.resort.name} will no longer see you as visiting.`,
      confirmLabel: 'Delete trip',
      cancelLabel: 'Keep it',
      danger: true,
    });
    if (sure) removal.mutate(trip.id);
  }

  return (
    <>
      <TripCard trip={trip}>
        <Row wrap>
          {!trip.readOnly && trip.status !== 'past' && (
            <Button
              compact
              variant="soft"
              label="Edit"
              icon="pencil-outline"
              style={styles.half}
              onPress={() => router.push(`/trips/${trip.id}/edit`)}
            />
          )}
          <Button
            compact
            variant="dangerSoft"
            label="Delete"
            icon="trash-can-outline"
            style={styles.half}
            busy={removal.isPending}
            aria-haspopup="dialog"
            onPress={handleDelete}
          />
        </Row>
      </TripCard>
      {trip.readOnly && (
        <Callout
          tone="pro"
          icon="lock"
          action={{ label: 'See Pro', onPress: () => openPaywall('limit_trips') }}
        >
          Without Pro, only your next trip can be edited. Riders still see this one.
        </Callout>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1 },
});
