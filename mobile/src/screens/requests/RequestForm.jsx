import { LIMITS, requestSchema, sharedSlot } from '@ski-buddy/rules';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';

import {
  Button,
  Card,
  goBack,
  ListRow,
  PushedScreen,
  RiderIdentity,
  SwitchRow,
  TextField,
  useLeaveGuard,
  useSchemaForm,
} from '../../components';
import { Allowance } from '../../components/requests/Allowance';
import { NextStep } from '../../components/requests/NextStep';
import { sameDay } from '../../components/requests/RideChoices';
import { RideProposal } from '../../components/requests/RideProposal';
import { ridesOnOffer } from '../../components/requests/ridesOnOffer';
import { SafetyButton } from '../../components/safety/SafetyButton';
import { useDateIn, useMinute } from '../../context/time';
import { useMarkOffer } from '../../hooks/useMarkOffer';
import { usePerks } from '../../hooks/useMe';
import { useNextSteps } from '../../hooks/useNextSteps';
import { useResort } from '../../hooks/useResorts';
import { useSafety } from '../../hooks/useSafety';
import { showToast } from '../../services/toasts';
import { openPaywall } from '../../utils/paywall';
import { useSendRequest } from './useRequests';

const OUTCOMES = {
  sent: { title: 'Request sent', message: 'Chat opens when they accept.', tone: 'good' },
  queued: {
    title: 'Request saved',
    message: 'It goes as soon as you have signal.',
    tone: 'caution',
    icon: 'cloud-off-outline',
  },
};

function NoteField({ control }) {
  if (!usePerks().note) {
    return (
      <Card variant="rows">
        <ListRow
          icon="lock"
          tone="pro"
          title="Add a note"
          detail="Break the ice with Pro"
          onPress={() => openPaywall('limit_note')}
        />
      </Card>
    );
  }
  return (
    <Card>
      <TextField
        control={control}
        name="note"
        label="Note (optional)"
        hint="It cannot be edited once it is sent."
        limit={LIMITS.note}
        multiline
      />
    </Card>
  );
}

export function RequestForm({ rider, lookedAt, allowance }) {
  const steps = useNextSteps();
  const safety = useSafety({ onBlocked: () => router.dismissTo('/') });
  const lookedAtResort = useResort(rider.resorts ? undefined : lookedAt.resortId);
  const resorts = rider.resorts ?? [lookedAtResort].filter(Boolean);
  const offer = ridesOnOffer(rider, lookedAt, resorts, useMinute());
  const form = useSchemaForm(requestSchema, { toId: rider.id, ride: undefined, note: '' });
  const { control } = form;
  const [picked, note] = useWatch({ control, name: ['ride', 'note'] });
  // The offer can change under the form, as time passes or a fresh profile arrives.
  const covers = (day) => sameDay(day, picked) && sharedSlot(day.slot, picked.slot) === picked.slot;
  const ride = picked === null || offer.rides.some(covers) ? picked : offer.first;
  const resort = resorts.find(({ id }) => id === (ride ?? offer.rides[0])?.resortId);
  const markMe = useMarkOffer(resort, ride ?? undefined);
  const [marking, setMarking] = useState(false);
  const today = useDateIn();
  const resortToday = useDateIn(resort);
  const { note: mayNote } = usePerks();
  const allowLeaving = useLeaveGuard(Boolean(note));

  const sending = useSendRequest({
    onSuccess(outcome) {
      if (marking) markMe?.();
      showToast(OUTCOMES[outcome]);
      allowLeaving();
      goBack(`/riders/${rider.id}`);
    },
  });
  // Sending changes my standing and my allowance, which must not show on the way out.
  const leaving = sending.isPending || sending.isSuccess;
  const mayAsk = steps.mayAsk(rider);
  const spent = mayAsk && allowance?.left === 0 && !leaving;
  const offersPro = spent && allowance.isSettled;

  // Once only: a rider who comes back from the Paywall has seen it.
  const offered = useRef(false);
  useEffect(() => {
    if (!offersPro || offered.current) return;
    offered.current = true;
    openPaywall('limit_requests');
  }, [offersPro]);

  const handleSend = form.handleSubmit((request) => {
    const { id, displayName, age, photos, sport, ability, pro } = rider;
    const card = { id, displayName, age, photos, sport, ability, pro };
    sending.mutate({ ...request, ride, note: mayNote ? request.note : null, rider: card, resort });
  });

  const footer = (
    <>
      {allowance && <Allowance {...allowance} today={today} />}
      {spent ? (
        <Button
          label="Get unlimited requests"
          icon="star-four-points"
          onPress={() => openPaywall('limit_requests')}
        />
      ) : (
        <Button label="Send request" icon="send" busy={leaving} onPress={handleSend} />
      )}
    </>
  );

  return (
    <PushedScreen
      title="Ask to ride"
      subtitle={`Chat opens if ${rider.displayName} accepts`}
      actions={<SafetyButton rider={rider} safety={safety} />}
      footer={mayAsk || leaving ? footer : <NextStep rider={rider} steps={steps} />}
    >
      <Card>
        <RiderIdentity rider={rider} />
        {offer.rides.length > 0 && (
          <RideProposal
            rider={rider}
            offer={offer}
            resort={resort}
            today={resortToday}
            value={ride}
            onChange={(next) => form.setValue('ride', next)}
          />
        )}
        {markMe && (
          <SwitchRow
            title="Mark me as free then"
            detail="Other riders can then find you too"
            value={marking}
            onChange={setMarking}
          />
        )}
      </Card>
      <NoteField control={control} />
    </PushedScreen>
  );
}
