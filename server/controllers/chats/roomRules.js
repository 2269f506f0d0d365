import { hash } from 'node:crypto';

import { DAY, hasLink, MINUTE, Refusal } from '../../../rules/index.js';

const LONG_TEXT = 30;
const REPEATS = { max: 2, within: 10 * MINUTE };

/** Refuses what spammers post in a room, and notes a long text on this copy of its sender. */
export function checkRoomMessage(sender, text, now) {
  if (now - sender.createdAt < DAY && hasLink(text)) {
    throw Refusal.ofField('text', 'You can post links in a room from your second day.');
  }
  if (text.length < LONG_TEXT) return;

  const digest = hash('sha256', text.toLowerCase().replace(/\s/g, '')).slice(0, 12);
  const recent = (sender.tallies.longTexts ?? []).filter(({ at }) => now - at < REPEATS.within);
  if (recent.filter((earlier) => earlier.digest === digest).length >= REPEATS.max) {
    throw Refusal.ofField('text', 'You have just posted that twice.');
  }
  sender.tallies.longTexts = [...recent, { digest, at: now }];
}
