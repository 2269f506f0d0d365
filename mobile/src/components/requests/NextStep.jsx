import { dayOf, MINUTE } from '@ski-buddy/rules';

import { Button, Column, Words } from '..';
import { dayAndMonth, timeOfInstant } from '../../utils/dates';
import { ProposedRide } from './ProposedRide';

function stepFor(rider, ride, steps) {
  const { id, displayName: name, standing, askAgainAt } = rider;
  const request = { id: standing.requestId, rider };

  if (standing.state === 'chatting') {
    const onPress = () => steps.openChat(standing.chatId);
    return { label: 'Open chat', whom: `with ${name}`, icon: 'chat-outline', onPress };
  }
  if (standing.state === 'waiting') {
    return {
      label: 'Accept',
      whom: `${name}'s request`,
      icon: 'check',
      status: `${name} has asked to ride with you.`,
      urgent: true,
      onPress: () => steps.accept(request),
    };
  }
  const withdrawing = { label: 'Withdraw', whom: `your request to ${name}`, variant: 'soft' };
  if (standing.state === 'asked') {
    const status = `Request sent. Chat opens when ${name} accepts.`;
    return { ...withdrawing, icon: 'undo-variant', status, onPress: () => steps.withdraw(request) };
  }
  if (steps.queuedIds.includes(id)) {
    const status = 'Your request goes as soon as you have signal.';
    return { ...withdrawing, icon: 'clock-outline', status, onPress: () => steps.unqueue(id) };
  }
  const asking = { label: 'Request', whom: `to ride with ${name}`, icon: 'account-plus-outline' };
  if (standing.closed)
    return { ...asking, status: `${name} is not taking requests.`, disabled: true };
  if (steps.mustWait(rider)) {
    // The wait is seen to be over as the next minute turns.
    const from = Math.ceil(Date.parse(askAgainAt) / MINUTE) * MINUTE;
    const status = `You can ask ${name} again from ${dayAndMonth(dayOf(from))} at ${timeOfInstant(from)}.`;
    return { ...asking, status, disabled: true };
  }
  return { ...asking, onPress: () => steps.ask(rider, ride) };
}

/**
 * The right next step with a rider who has a `standing`. `steps` comes from useNextSteps, and
 * `ride` is what the composer should preselect. A `compact` one is a lone button for a list's row,
 * and a `bare` one has no icon.
 */
export function NextStep({ rider, ride, steps, compact, bare, style }) {
  const { whom, status, urgent, ...step } = stepFor(rider, ride, steps);
  const busy = steps.busyIds.includes(rider.id);

  const proposed = rider.standing.ride && <ProposedRide {...rider.standing} />;

  if (compact) {
    const button = (
      <Button
        compact
        variant={urgent ? 'primary' : 'outline'}
        aria-label={`${step.label} ${whom}`}
        busy={busy}
        style={!proposed && style}
        {...step}
        icon={!bare && step.icon}
      />
    );
    if (!proposed) return button;
    return (
      <Column gap="sm" style={{ width: '100%' }}>
        {proposed}
        {button}
      </Column>
    );
  }
  return (
    <Column gap="sm" style={style}>
      {status && (
        <Words role="status" variant="small" color="inkSoft" centred>
          {status}
        </Words>
      )}
      {proposed}
      <Button busy={busy} {...step} />
    </Column>
  );
}
