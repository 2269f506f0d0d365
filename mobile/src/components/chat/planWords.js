import { SLOT_LABELS } from '../../config/labels';
import { clockTime, longDay } from '../../utils/dates';

/** Where a plan stands, as a badge's props. */
export function planStatus({ plan, planAwaitsMe, title }) {
  if (plan.past) return { label: 'Past ride', icon: 'history', tone: 'neutral' };
  if (plan.confirmed) return { label: 'Confirmed', icon: 'check-circle', tone: 'good' };
  const label = planAwaitsMe ? 'For you to confirm' : `Waiting for ${title}`;
  return { label, icon: 'clock-outline', tone: 'caution' };
}

/** Who has cleared the plan's half-day in their calendar, as a sentence, or null. */
export function dropoutWarning({ plan: { notFreeIds }, rider, title }) {
  if (notFreeIds.length === 0) return null;
  if (notFreeIds.length > 1) return 'Neither of you is free then any more.';
  return notFreeIds[0] === rider?.id
    ? `${title} is no longer free then.`
    : 'Your calendar says you are no longer free then.';
}

/** Who, where and when, for someone who does not have the app. */
export function wordsForFriend({ rider, plan }) {
  const who = `I'm meeting ${rider.displayName} (${rider.age}), a rider I found on Ski Buddy.`;
  const lines = [who];
  if (plan && !plan.past) {
    const hour = plan.time ? `at ${clockTime(plan.time)}` : SLOT_LABELS[plan.slot].toLowerCase();
    lines.push(`Where: ${[plan.meetPoint, plan.resort.name].filter(Boolean).join(', ')}`);
    lines.push(`When: ${longDay(plan.date)}, ${hour}`);
  }
  return [...lines, "I'll check in with you afterwards."].join('\n');
}
