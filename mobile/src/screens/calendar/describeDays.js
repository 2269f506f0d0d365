import { savedMarkOn } from '../../api/marks';
import { spoken } from '../../components/calendar/dayWords';
import { countsOn, partnersOn, someOf } from '../../components/calendar/turnout';

const rideWordsOf = ({ confirmed, rider }) =>
  `${confirmed ? 'confirmed' : 'proposed'} ride with ${rider.displayName}`;

/** All that each day of a resort's grid shows, as plain values, so that an unchanged day is not rendered again. */
export function describeDays({ dates, resortId, own, turnout, rides = [] }) {
  const nameOf = (plan) => own.resorts.find(({ id }) => id === plan.resortId)?.name;
  const isHere = (plan) => plan.resortId === resortId;

  return dates.map((date) => {
    const trips = own.trips.filter((trip) => trip.startDate <= date && date <= trip.endDate);
    const elsewhere = own.calendar.filter(
      (day) => day.date === date && !day.visiting && !isHere(day),
    );
    const partners = partnersOn(turnout, date);
    const riding = rides.filter((ride) => ride.date === date && !ride.callOff);
    return {
      date,
      isToday: date === dates[0],
      saved: savedMarkOn(own.calendar, resortId, date),
      tripTo: trips.map(nameOf).join(' and '),
      away: trips.length > 0 && !trips.some(isHere),
      markedAt: elsewhere.map(nameOf).join(' and '),
      slotElsewhere: elsewhere[0]?.slot,
      riders: countsOn(turnout, date)?.riders,
      partnerNames: someOf(partners.map(({ displayName }) => displayName)),
      rideWords: spoken(...riding.map(rideWordsOf)),
      ridePhoto: riding[0]?.rider.photos[0],
      rideConfirmed: riding[0]?.confirmed,
    };
  });
}
