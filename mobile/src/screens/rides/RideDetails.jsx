import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import {
  Button,
  Card,
  Column,
  goBack,
  ListRow,
  PushedScreen,
  Spinner,
  Words,
} from '../../components';
import { isMineToConfirm } from '../../components/rides/rideFacts';
import { RideRow } from '../../components/rides/RideRow';
import { RideStanding } from '../../components/rides/RideStanding';
import { SLOT_ICONS, SLOT_LABELS } from '../../config/labels';
import { useDateIn } from '../../context/time';
import { askToCallOff, tellFriend, useAddToCalendar, useConfirmRide } from '../../hooks/useRides';
import { clockTime, longDay, relativeDay } from '../../utils/dates';
import { WearingSheet } from './WearingSheet';

function Agreement({ ride }) {
  const { id, chatId, rider, resort, date, slot, time, meetPoint, wearing } = ride;
  const [dressing, setDressing] = useState(false);
  return (
    <Card>
      <Column gap="xs">
        <Words variant="heading" level={2}>
          {relativeDay(date, useDateIn(resort), longDay)}
        </Words>
        <RideStanding ride={ride} />
      </Column>
      <View>
        <ListRow
          icon={SLOT_ICONS[slot]}
          tone="warm"
          title={SLOT_LABELS[slot]}
          detail={time ? `Meet at ${clockTime(time)}, resort time` : 'No time set yet'}
        />
        <ListRow
          icon="map-marker-outline"
          tone="warm"
          title={meetPoint ?? resort.name}
          detail={meetPoint ? resort.name : 'No meeting point yet'}
        />
        {wearing.theirs && (
          <ListRow
            icon="tshirt-crew-outline"
            tone="warm"
            title={wearing.theirs}
            detail={`What ${rider.displayName} wears`}
          />
        )}
        <ListRow
          icon="tshirt-crew-outline"
          title={wearing.mine ?? 'Say what you wear'}
          detail={wearing.mine ? 'What you wear' : 'It makes you easy to spot'}
          aria-haspopup="dialog"
          onPress={() => setDressing(true)}
        />
      </View>
      <Button
        variant="outline"
        icon="pencil-outline"
        label="Change ride"
        onPress={() => router.push(`/chats/${chatId}/propose?ride=${id}`)}
      />
      {dressing && <WearingSheet ride={ride} onClose={() => setDressing(false)} />}
    </Card>
  );
}

export function RideDetails({ ride, others }) {
  const { chatId, rider } = ride;
  const confirmation = useConfirmRide();
  const calendarFile = useAddToCalendar();

  async function handleCallOff() {
    if (await askToCallOff([ride])) goBack(`/chats/${chatId}`);
  }

  return (
    <PushedScreen
      title="Ride"
      subtitle={`With ${rider.displayName}`}
      backTo={`/chats/${chatId}`}
      footer={
        isMineToConfirm(ride) && (
          <Button
            label="Confirm ride"
            icon="check"
            busy={confirmation.isPending}
            onPress={() => confirmation.mutate(ride)}
          />
        )
      }
    >
      <Agreement ride={ride} />
      <Card variant="rows" role="group" aria-label="Other rides">
        {others.map((other) => (
          <RideRow key={other.id} ride={other} />
        ))}
        <ListRow
          icon="calendar-plus"
          title="Plan another ride"
          onPress={() => router.push(`/chats/${chatId}/propose`)}
        />
      </Card>
      <Card variant="rows">
        <ListRow
          icon="share-variant-outline"
          tone="good"
          title="Tell a friend"
          detail="Share who, where and when"
          onPress={() => tellFriend(rider, [ride])}
        />
        <ListRow
          icon="calendar-check-outline"
          title="Add to my calendar"
          end={calendarFile.isPending ? <Spinner /> : undefined}
          onPress={() => calendarFile.mutate(ride)}
        />
        {!ride.callOff && (
          <ListRow
            icon="calendar-remove-outline"
            tone="alarm"
            title="Call off this ride"
            end={null}
            aria-haspopup="dialog"
            onPress={handleCallOff}
          />
        )}
      </Card>
    </PushedScreen>
  );
}
