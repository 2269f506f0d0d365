import { dayOf } from '@ski-buddy/rules';

import { Icon, Row, Words } from '..';
import { shortDay, timeOfInstant } from '../../utils/dates';

function resetWords(resetsAt, today) {
  const at = new Date(resetsAt);
  if (at.getHours() + at.getMinutes() === 0) return 'at midnight';
  const day = dayOf(at);
  return `${day === today ? '' : `on ${shortDay(day)} `}at ${timeOfInstant(resetsAt)}`;
}

export function Allowance({ left, of, resetsAt, today, color = 'inkSoft' }) {
  return (
    <Row gap="xs" style={{ justifyContent: 'center' }}>
      <Icon name="ticket-outline" size={16} color={color} />
      <Words variant="small" color={color}>
        {left} of {of} requests left today. Resets {resetWords(resetsAt, today)}.
      </Words>
    </Row>
  );
}
