import { savedMarkOn } from '../../api/marks';
import { slotOnDate } from '../../utils/fortnight';

const NAMED_PARTNERS = 3;

/** My partners who are free on a date, each with their `slot`. */
export const partnersOn = (company, date) =>
  (company?.partners ?? [])
    .map((partner) => ({ ...partner, slot: slotOnDate(partner.fortnight, company.today, date) }))
    .filter(({ slot }) => slot);

export const countsOn = (company, date) => company?.days.find((day) => day.date === date);

/** "Ana, Ben, Cy and 2 more" */
export function someOf(names) {
  const more = names.length - NAMED_PARTNERS;
  return names.slice(0, NAMED_PARTNERS).join(', ') + (more > 0 ? ` and ${more} more` : '');
}

/** All that each day of a resort's grid shows, as plain values, so that an unchanged day rests. */
export function describeDays({ dates, resortId, own, company }) {
  const nameOf = (plan) => own.resorts.find(({ id }) => id === plan.resortId)?.name;
  const isHere = (plan) => plan.resortId === resortId;

  return dates.map((date) => {
    const trips = own.trips.filter((trip) => trip.startDate <= date && date <= trip.endDate);
    const elsewhere = own.calendar.filter(
      (day) => day.date === date && !day.visiting && !isHere(day),
    );
    const partners = partnersOn(company, date);
    return {
      date,
      isToday: date === dates[0],
      saved: savedMarkOn(own.calendar, resortId, date),
      tripTo: trips.map(nameOf).join(' and '),
      away: trips.length > 0 && !trips.some(isHere),
      markedAt: elsewhere.map(nameOf).join(' and '),
      slotElsewhere: elsewhere[0]?.slot,
      riders: countsOn(company, date)?.riders,
      partnerNames: someOf(partners.map(({ displayName }) => displayName)),
    };
  });
}
