import { LIMITS, ridePlanSchema } from '@ski-buddy/rules';
import { router } from 'expo-router';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import {
  BoundField,
  Button,
  Card,
  DayField,
  Field,
  PushedScreen,
  ResortField,
  TextField,
  TimeField,
  useLeaveGuard,
  useSchemaForm,
} from '../../components';
import { RideChoices, SlotChoices } from '../../components/requests/RideChoices';
import { sharedDaysOf } from '../../components/requests/ridesOnOffer';
import { clashOf } from '../../components/rides/rideFacts';
import { useDateIn, useMinute } from '../../context/time';
import { useMe } from '../../hooks/useMe';
import { useResortFinder } from '../../hooks/useResortFinder';
import { useResort } from '../../hooks/useResorts';
import { useRiderOrCard } from '../../hooks/useRider';
import { useProposeRide } from '../../hooks/useRides';
import { EditorWarnings } from './EditorWarnings';

/** A new ride starts on the next shared half-day, and at the last spot if that is the same resort. */
function newRide(next, last, homeResortId) {
  const { resortId = last?.resortId ?? homeResortId, date = null, slot = 'am' } = next ?? {};
  const meetPoint = last?.resortId === resortId ? last.meetPoint : null;
  return { resortId, date, slot, time: null, meetPoint };
}

/** Changes the ride with `rideId`, or without one proposes a new ride. */
export function RideEditor({ chat: { id, title, rider, lastRide }, myRides, rideId }) {
  const me = useMe();
  const finder = useResortFinder();
  const ours = myRides.filter(({ chatId }) => chatId === id);
  const current = ours.find((ride) => ride.id === rideId);
  const [opened] = useState(current);
  const profile = useRiderOrCard(rider.id).data ?? {};
  const { resorts = [] } = profile;
  const [takenDates] = useState(ours.filter((ride) => ride !== current).map(({ date }) => date));
  const shared = sharedDaysOf(profile, resorts, useMinute()).filter(
    ({ date }) => !takenDates.includes(date),
  );

  // The shared half-days may come after the form. They then fill in only what is untouched.
  const form = useSchemaForm(ridePlanSchema, undefined, {
    values: opened ?? newRide(shared[0], lastRide, me.homeResortId),
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const [resortId, date, slot] = useWatch({ control, name: ['resortId', 'date', 'slot'] });
  const resort =
    useResort(resortId) ?? [opened?.resort, ...resorts].find((known) => known?.id === resortId);
  const today = useDateIn(resort);
  const replaced = current ?? ours.find((ride) => ride.date === date);
  const { dirtyFields } = useFormState({ control });
  const allowLeaving = useLeaveGuard(Object.keys(dirtyFields).length > 0);

  const proposal = useProposeRide({
    form,
    onSuccess() {
      allowLeaving();
      router.dismissTo(`/chats/${id}`);
    },
  });

  const handlePropose = form.handleSubmit((values) =>
    proposal.mutate({
      ...values,
      chatId: id,
      rider,
      movedFrom: replaced?.date,
      version: replaced?.version ?? 0,
    }),
  );

  // A meeting point means nothing at another resort.
  function handleResort(pickedId) {
    if (pickedId !== resortId) form.setValue('meetPoint', '', { shouldDirty: true });
  }

  function handleChoose(ride) {
    handleResort(ride.resortId);
    for (const [name, value] of Object.entries(ride)) {
      form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
    }
  }

  const heading = lastRide && takenDates.length === 0 ? 'Ride again' : 'Plan a ride';
  const sent = proposal.isPending || proposal.isSuccess;
  return (
    <PushedScreen
      title={opened ? 'Change the ride' : heading}
      subtitle={`${title} then confirms it`}
      backTo={`/chats/${id}`}
      footer={
        <>
          {!sent && (
            <EditorWarnings
              opened={opened}
              replaced={replaced}
              clash={clashOf({ id: replaced?.id, resortId, date, slot }, myRides)}
              rider={rider}
              today={today}
            />
          )}
          <Button label="Propose ride" busy={sent} onPress={handlePropose} />
        </>
      }
    >
      <Card>
        {shared.length > 0 && (
          <Field label="You are both free">
            <RideChoices
              label="Shared half-days"
              rides={shared}
              resorts={resorts}
              today={today}
              value={{ resortId, date }}
              onChange={handleChoose}
            />
          </Field>
        )}
        <DayField
          control={control}
          name="date"
          label="Day"
          min={today}
          hint="In the next two weeks, or on a trip of either of you."
          startAt={today}
        />
        <BoundField as={SlotChoices} control={control} name="slot" label="Half-day" />
        <TimeField control={control} name="time" label="Time (optional)" optional />
      </Card>
      <Card>
        <ResortField
          control={control}
          name="resortId"
          label="Resort"
          finder={finder}
          onPick={handleResort}
          resort={resort}
          suggested={resorts.map((known) => ({ resort: known }))}
        />
        <TextField
          control={control}
          name="meetPoint"
          label="Meeting point (optional)"
          hint="Somewhere public and busy, such as a lift base."
          limit={LIMITS.meetPoint}
        />
      </Card>
    </PushedScreen>
  );
}
