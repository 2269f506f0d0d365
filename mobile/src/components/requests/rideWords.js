import { DAY, HOUR } from '@ski-buddy/rules';

import { SLOT_LABELS } from '../../config/labels';
import { clockTime, relativeDay } from '../../utils/dates';
import { counted, dotted } from '../../utils/words';

/** Tomorrow · Morning, or with a time, Tomorrow · 9:30 */
export const whenIs = ({ date, slot, time }, today) =>
  dotted(relativeDay(date, today), time ? clockTime(time) : SLOT_LABELS[slot]);

export function timeLeft(expiresAt, now) {
  const left = Date.parse(expiresAt) - now;
  if (left >= DAY) return `${counted(Math.round(left / DAY), 'day')} left`;
  return left >= HOUR ? `${counted(Math.floor(left / HOUR), 'hour')} left` : 'Under an hour left';
}
