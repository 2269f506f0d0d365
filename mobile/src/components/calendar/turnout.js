import { slotOnDate } from '../../utils/fortnight';

const NAMED_PARTNERS = 3;

/** My partners who are free on a date, each with their `slot`. */
export const partnersOn = (turnout, date) =>
  (turnout?.partners ?? [])
    .map((partner) => ({ ...partner, slot: slotOnDate(partner.fortnight, turnout.today, date) }))
    .filter(({ slot }) => slot);

export const countsOn = (turnout, date) => turnout?.days.find((day) => day.date === date);

/** "Ana, Ben, Cy and 2 more" */
export function someOf(names) {
  const more = names.length - NAMED_PARTNERS;
  return names.slice(0, NAMED_PARTNERS).join(', ') + (more > 0 ? ` and ${more} more` : '');
}
