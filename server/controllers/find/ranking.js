import { z } from 'zod';

import { countBits, INTERESTS, WINDOW_DAYS } from '../../../rules/index.js';

// Find's order as one score: paid, then half-days in common, then interests in common. Ids break ties.

const SLOT_WEIGHT = INTERESTS.length + 1;
const PRO_WEIGHT = SLOT_WEIGHT * (2 * WINDOW_DAYS + 1);
const TOP_SCORE = 2 * PRO_WEIGHT - 1;
const NO_ROWS = [];

export const SCORE_AND_ID = z.tuple([z.int().min(0).max(TOP_SCORE), z.string()]);

/** The rows of one tier's riders on a day, in a list for each score. It reads the columns only. */
function rowsByScore({ fortnights, interestBits, paidCount }, isPro, dayBits, mine) {
  const byScore = new Array(PRO_WEIGHT);
  const end = isPro ? paidCount : fortnights.length;
  for (let row = isPro ? 0 : paidCount; row < end; row += 1) {
    if ((fortnights[row] & dayBits) === 0) continue;
    const score =
      countBits(fortnights[row] & mine.fortnight) * SLOT_WEIGHT +
      countBits(interestBits[row] & mine.interestBits);
    (byScore[score] ??= []).push(row);
  }
  return byScore;
}

/**
 * The next `count` of a day's riders that `shows` lets through, as `{ score, listing }`.
 * Free riders are not scored at all while paid ones fill the page.
 */
export function bestRiders({ table, shows }, dayBits, mine, after = [TOP_SCORE, ''], count) {
  const [afterScore, afterId] = after;
  const tiers = [];
  const best = [];
  for (let score = afterScore; score >= 0; score -= 1) {
    const isPro = Number(score >= PRO_WEIGHT);
    tiers[isPro] ??= rowsByScore(table, isPro, dayBits, mine);
    for (const row of tiers[isPro][score % PRO_WEIGHT] ?? NO_ROWS) {
      const listing = table.listings[row];
      if ((score < afterScore || listing.id > afterId) && shows(listing))
        best.push({ score, listing });
      if (best.length === count) return best;
    }
  }
  return best;
}
