import { StyleSheet } from 'react-native';

import { Button, Card, Problem, Row, Words } from '..';
import { useMinute } from '../../context/time';
import { RequestCard } from './RequestCard';
import { timeLeft } from './rideWords';

const UNSENT = {
  sending: { label: 'Sending', icon: 'clock-outline' },
  failed: { label: 'Waiting for signal', icon: 'cloud-off-outline', tone: 'caution' },
  refused: { label: 'Not sent', icon: 'alert-circle-outline', tone: 'alarm' },
};

const usePendingStatus = ({ expiresAt }) => ({
  label: timeLeft(expiresAt, useMinute()),
  icon: 'timer-sand',
});

export function IncomingRequest({ busy, onAccept, onDecline, ...card }) {
  return (
    <RequestCard {...card} status={usePendingStatus(card.request)}>
      <Row wrap>
        <Button variant="soft" label="Decline" style={styles.action} onPress={onDecline} />
        <Button label="Accept" icon="check" busy={busy} style={styles.action} onPress={onAccept} />
      </Row>
    </RequestCard>
  );
}

/** Stands in a request's place for as long as its decline can be undone. */
export function DeclinedRequest({ request, onUndo }) {
  return (
    <Card variant="snug" role="alert">
      <Row spread wrap>
        <Words>Declined {request.rider.displayName}</Words>
        <Button compact variant="outline" icon="undo-variant" label="Undo" onPress={onUndo} />
      </Row>
    </Card>
  );
}

export function OutgoingRequest({ busy, onWithdraw, ...card }) {
  return (
    <RequestCard {...card} status={usePendingStatus(card.request)}>
      <Button
        compact
        variant="soft"
        label="Withdraw"
        busy={busy}
        aria-haspopup="dialog"
        onPress={onWithdraw}
      />
    </RequestCard>
  );
}

export function UnsentRequest({ item: { state, failure }, onRetry, onDiscard, ...card }) {
  const refused = state === 'refused';
  return (
    <RequestCard {...card} status={UNSENT[state]}>
      {refused && <Problem message={failure.message} />}
      {state !== 'sending' && (
        <Row wrap>
          <Button
            compact
            variant="soft"
            label={refused ? 'Delete' : 'Withdraw'}
            style={styles.action}
            onPress={onDiscard}
          />
          <Button
            compact
            variant="outline"
            icon="refresh"
            label="Retry"
            style={styles.action}
            onPress={onRetry}
          />
        </Row>
      )}
    </RequestCard>
  );
}

export function ClosedRequest({ request: { rider }, ...card }) {
  return <RequestCard {...card} request={{ rider }} status={{ label: 'Not accepted' }} />;
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
