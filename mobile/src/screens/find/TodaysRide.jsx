import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { messageOutbox } from '../../api/messages';
import { undoDeadline } from '../../api/outbox/undo';
import { callOffOutbox } from '../../api/rides';
import { Button, Card, Row, Words } from '../../components';
import { isMineToConfirm } from '../../components/rides/rideFacts';
import { RideRow } from '../../components/rides/RideRow';
import { useAction } from '../../hooks/useAction';
import { callOff, useConfirmRide } from '../../hooks/useRides';
import { showToast } from '../../services/toasts';

const REPLIES = ["I'm here", '10 minutes late'];
const REGRETS = "Can't make it";

function Reply({ ride: { chatId, rider }, text }) {
  const outcomes = {
    sent: { title: `Sent to ${rider.displayName}`, tone: 'good' },
    queued: {
      title: 'It goes as soon as you have signal',
      tone: 'caution',
      icon: 'cloud-off-outline',
    },
  };
  const sending = useAction(messageOutbox.addAndWait, {
    onSuccess: (outcome) => showToast({ ...outcomes[outcome], message: text }),
  });
  return (
    <Button
      variant="soft"
      label={text}
      busy={sending.isPending}
      style={styles.reply}
      onPress={() => sending.mutate({ chatId, toId: rider.id, text })}
    />
  );
}

/** A glove can slip, so calling off in one tap can be taken back for a moment. */
function Undo({ rideId, until }) {
  const [inTime, setInTime] = useState(() => Date.now() < until);
  useEffect(() => {
    const timer = setTimeout(setInTime, until - Date.now(), false);
    return () => clearTimeout(timer);
  }, [until]);
  if (!inTime) return null;
  return (
    <Button
      variant="outline"
      icon="undo-variant"
      label="Undo"
      onPress={() => callOffOutbox.discardLane(rideId)}
    />
  );
}

/** Who, when, where and in what, with the few things that there are to say at a lift. */
export function TodaysRide({ ride }) {
  const { id, chatId, rider, wearing } = ride;
  const confirmation = useConfirmRide();
  return (
    <Card variant="snug" role="region" aria-label={`Today's ride with ${rider.displayName}`}>
      <RideRow ride={ride} href={`/chats/${chatId}`} />
      {wearing.theirs && (
        <Words variant="label">
          {rider.displayName} wears: {wearing.theirs}
        </Words>
      )}
      {wearing.mine && (
        <Words variant="small" color="inkSoft">
          You wear: {wearing.mine}
        </Words>
      )}
      {isMineToConfirm(ride) && (
        <Button
          label="Confirm ride"
          icon="check"
          busy={confirmation.isPending}
          onPress={() => confirmation.mutate(ride)}
        />
      )}
      {ride.callOff ? (
        <Undo rideId={id} until={ride.callOff.undoUntil ?? 0} />
      ) : (
        <Row wrap>
          {REPLIES.map((text) => (
            <Reply key={text} ride={ride} text={text} />
          ))}
          <Button
            variant="dangerSoft"
            label={REGRETS}
            style={styles.reply}
            onPress={() => callOff(ride, { saying: REGRETS, undoUntil: undoDeadline() })}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  reply: { flexGrow: 1 },
});
