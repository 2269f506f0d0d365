import { HOUR, MINUTE, URGENT_REASONS } from '../../../rules/index.js';
import { personIdOf } from '../../models/user.js';
import { layOutMail } from '../../services/mailLayout.js';
import { nameOf } from './riderViews.js';

const MAIL_KEY = 'mail:moderators';
const RETRY_AFTER = 2 * MINUTE;

/** Mails the moderators of new reports: at once if one is urgent, and otherwise at most hourly. */
export async function mailModerators({ db, clock, mailer, settings }) {
  const now = clock.now();
  const reasons = await db.reports.unmailedReasons(now);
  if (reasons.length === 0) return;
  const isUrgent = reasons.some((reason) => URGENT_REASONS.includes(reason));
  if (!isUrgent && (await db.throttles.byKey(MAIL_KEY))?.resetAt > now) return;
  const { mailClaim, count } = await db.reports.claimUnmailed(now, new Date(+now + RETRY_AFTER));
  if (count === 0) return;

  await mailer.send(
    layOutMail({
      to: settings.moderatorEmails.join(', '),
      subject: isUrgent ? 'Urgent: a report about safety or age' : 'Reports are waiting',
      lines: [`New reports: ${count}. Open in all: ${await db.reports.countOpen()}.`],
      url: new URL('/moderator/', settings.publicUrl).href,
    }),
  );
  await db.throttles.save(MAIL_KEY, { count: 1, resetAt: new Date(+now + HOUR) });
  await db.reports.noteMailed(mailClaim);
}

/** Puts a report on a rider in the moderators' queue. Without a target it is about their profile. */
export function queueReport(tx, accused, { evidence, ...report }) {
  const now = tx.clock.now();
  if (URGENT_REASONS.includes(report.reason)) tx.afterCommit(mailModerators);
  return tx.db.reports.add({
    targetType: 'user',
    targetId: accused._id,
    accusedId: accused._id,
    personId: personIdOf(accused),
    evidence: { displayName: nameOf(accused), ...evidence },
    createdAt: now,
    mailAt: now,
    ...report,
  });
}

export const flagWords = (tx, author, evidence, target) =>
  queueReport(tx, author, {
    ...target,
    evidence,
    reason: 'inappropriate',
    text: 'The word filter matched. It also mistakes real names and places.',
  });
