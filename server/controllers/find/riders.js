import { sharedHalfDays, todayIn } from '../../../rules/index.js';
import { commonGroundOf, loadCalendars, sharedTripsOf } from '../calendar/calendars.js';
import { askAgainAt, resortsOfRequests, standingView } from '../requests/requestStates.js';
import { resortView } from '../shared/resorts.js';
import { profileOf } from '../shared/riderViews.js';
import { loadRiders, requireVisible } from '../shared/visibility.js';

export async function showRider(world, me, { id }) {
  const [riders, requests] = await Promise.all([
    loadRiders(world, [id]),
    world.db.requests.between(me._id, id),
  ]);
  const rider = requireVisible(me, riders.get(id));
  const calendars = await loadCalendars(world, [me, rider]);
  const now = world.clock.now();

  const [mine, theirs] = [calendars.get(me._id).days, calendars.get(id).days];
  const commonGround = commonGroundOf(me, rider, calendars);
  const sharedTrips = sharedTripsOf(calendars.get(me._id).trips, calendars.get(id).trips);
  const resortIds = [
    ...new Set([
      rider.homeResortId,
      ...commonGround.resortIds,
      ...[...theirs, ...sharedTrips].map(({ resortId }) => resortId),
    ]),
  ];
  const resorts = await world.catalogue.including(resortIds);

  return {
    ...profileOf(rider, now),
    today: todayIn(resorts.get(rider.homeResortId), now),
    calendar: theirs,
    myCalendar: mine,
    sharedHalfDays: sharedHalfDays(mine, theirs),
    sharedTrips,
    commonGround,
    resorts: resortIds.map((resortId) => resortView(resorts.get(resortId), now)),
    standing: standingView(
      me,
      requests.find((request) => request.livePair),
      await resortsOfRequests(world, requests),
      now,
    ),
    askAgainAt: askAgainAt(me, requests, now),
  };
}
