import { todayIn } from '../../../rules/index.js';
import { commonGroundOf, loadCalendars, sharedTimeOf } from '../calendar/calendars.js';
import { askAgainAt } from '../requests/requestStates.js';
import { standingsWith } from '../requests/standings.js';
import { resortView } from '../shared/resorts.js';
import { profileOf } from '../shared/riderViews.js';
import { loadRiders, requireVisible, sightOf } from '../shared/visibility.js';

export async function showRider(world, me, { id }) {
  const [sight, riders, requests] = await Promise.all([
    sightOf(world, me),
    loadRiders(world, [id]),
    world.db.requests.between(me._id, id),
  ]);
  const rider = requireVisible(me, riders.get(id));
  const withheld = id === me._id || sight.finds(rider) ? [] : [rider];
  const calendars = await loadCalendars(world, [me, rider], withheld);
  const now = world.clock.now();

  const [mine, theirs] = [calendars.get(me._id).days, calendars.get(id).days];
  const commonGround = commonGroundOf(me, rider, calendars);
  const { halfDays, trips: sharedTrips } = sharedTimeOf(calendars.get(me._id), calendars.get(id));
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
    sharedHalfDays: halfDays,
    sharedTrips,
    commonGround,
    resorts: resortIds.map((resortId) => resortView(resorts.get(resortId), now)),
    standing: (await standingsWith(world, sight, [rider]))(id),
    askAgainAt: askAgainAt(me, requests, now),
  };
}
