import { loadCalendars, sharedTimeOf } from '../calendar/calendars.js';
import { resortView } from '../shared/resorts.js';
import { shutsOut } from '../shared/visibility.js';
import { resortsOfRequests, standingOf } from './requestStates.js';

const needsSharedDay = (rider) => rider.whoCanAsk === 'shared_half_day';

/** The ids of those riders who take no request from me. `calendarsOf` is asked only where it matters. */
export async function refusersAmong(me, riders, calendarsOf) {
  const choosy = riders.filter(needsSharedDay);
  const calendars = choosy.length > 0 && (await calendarsOf([me, ...choosy]));
  function sharesDay({ _id }) {
    const { halfDays, trips } = sharedTimeOf(calendars.get(me._id), calendars.get(_id));
    return halfDays.length + trips.length > 0;
  }
  return riders
    .filter((rider) => shutsOut(rider, me) || (needsSharedDay(rider) && !sharesDay(rider)))
    .map(({ _id }) => _id);
}

/** A function from each of these riders' ids to where I stand with them, as the app gets it. */
export async function standingsWith(world, { viewer: me, ties }, riders) {
  const now = world.clock.now();
  const [resorts, refuserIds] = await Promise.all([
    resortsOfRequests(
      world,
      riders.flatMap(({ _id }) => ties.get(_id) ?? []),
    ),
    refusersAmong(me, riders, (some) => loadCalendars(world, some)),
  ]);

  return function standingWith(id) {
    const standing = standingOf(me, ties.get(id), now);
    if (standing.state === 'none')
      return refuserIds.includes(id) ? { ...standing, closed: true } : standing;
    // Accept agrees to the ride, so every Accept button has to show it.
    const ride = standing.state === 'waiting' && ties.get(id).ride;
    return ride
      ? { ...standing, ride, resort: resortView(resorts.get(ride.resortId), now) }
      : standing;
  };
}
