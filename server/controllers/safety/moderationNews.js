import { noticeIdOf } from '../../models/notice.js';
import { retractNews, tellNews } from '../shared/news.js';

/** Tells the accused what was done and how to object. Without `words` it takes that news back. */
export async function tellAccused(tx, { accusedId: riderId }, topic, words) {
  if (!words) return retractNews(tx, { _id: noticeIdOf(riderId, topic) });
  const text = `${words} To object, write to ${tx.settings.contactEmail}.`;
  return tellNews(tx, [{ riderId, kind: 'moderation', topic, text }]);
}

/** It names nobody, since the reporter may have blocked them. */
export function tellReporter(tx, { _id, reporterId: riderId }, state) {
  if (!riderId) return undefined;
  if (state === 'open') return retractNews(tx, { _id: noticeIdOf(riderId, _id) });
  const outcome = state === 'actioned' ? 'has acted on it' : 'found that no rule was broken';
  const text = `A moderator has looked at your report, and ${outcome}. Thank you for sending it.`;
  return tellNews(tx, [{ riderId, kind: 'report_handled', topic: _id, text }]);
}
