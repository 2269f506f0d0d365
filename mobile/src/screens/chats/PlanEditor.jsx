import { LIMITS, ridePlanSchema, windowFrom } from '@ski-buddy/rules';
import { useFormState, useWatch } from 'react-hook-form';

import {
  BoundField,
  Button,
  Card,
  DayField,
  Field,
  goBack,
  PushedScreen,
  ResortField,
  TextField,
  TimeField,
  useLeaveGuard,
  useSchemaForm,
} from '../../components';
import { RideChoices, sameDay, SlotChoices } from '../../components/requests/RideChoices';
import { stillAhead } from '../../components/requests/ridesOnOffer';
import { useDateIn, useMinute } from '../../context/time';
import { useMe } from '../../hooks/useMe';
import { useResortFinder } from '../../hooks/useResortFinder';
import { useResort } from '../../hooks/useResorts';
import { useProposePlan } from '../../hooks/useRidePlan';
import { useRiderOrCard } from '../../hooks/useRider';

/** A new plan starts on the next shared half-day, and at the old spot if that is the same resort. */
function newPlan(previous, shared, homeResortId) {
  const next = shared.find((ride) => !sameDay(ride, previous));
  const { resortId = previous?.resortId ?? homeResortId, date = null, slot = 'am' } = next ?? {};
  const meetPoint = previous?.resortId === resortId ? previous.meetPoint : null;
  return { resortId, date, slot, time: null, meetPoint };
}

/** Changes the plan in `start`, or without one proposes a new ride. */
export function PlanEditor({ chat: { id, title, rider, plan }, start }) {
  const me = useMe();
  const finder = useResortFinder();
  const { sharedHalfDays, resorts = [] } = useRiderOrCard(rider.id).data ?? {};
  const shared = stillAhead(sharedHalfDays, resorts, useMinute());

  // The shared half-days may come after the form. They then fill in only what is untouched.
  const form = useSchemaForm(ridePlanSchema, undefined, {
    values: start ?? newPlan(plan, shared, me.homeResortId),
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const [resortId, date] = useWatch({ control, name: ['resortId', 'date'] });
  const resort =
    useResort(resortId) ?? [plan?.resort, ...resorts].find((known) => known?.id === resortId);
  const today = useDateIn(resort);
  const { dirtyFields } = useFormState({ control });
  const allowLeaving = useLeaveGuard(Object.keys(dirtyFields).length > 0);

  const proposal = useProposePlan(id, {
    form,
    onSuccess() {
      allowLeaving();
      goBack(`/chats/${id}`);
    },
  });

  function handleChoose(ride) {
    for (const [name, value] of Object.entries(ride)) {
      form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
    }
  }

  const heading = plan ? 'Ride again' : 'Plan a ride';
  return (
    <PushedScreen
      title={start ? 'Change the plan' : heading}
      subtitle={`${title} then confirms it`}
      backTo={`/chats/${id}`}
      footer={
        <Button
          label="Propose plan"
          busy={proposal.isPending}
          onPress={form.handleSubmit((values) => proposal.mutate(values))}
        />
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
          max={windowFrom(today).at(-1)}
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
