import { sharedHalfDays, todayIn } from '../../rules/index.js';
import { pairOf } from '../models/record.js';
import { commonGroundOf, loadCalendars } from './calendars.js';
import { askAgainAt, standingOf } from './requestStates.js';
import { resortView } from './resorts.js';
import { profileOf } from './riderViews.js';
import { loadRiders, requireVisible } from './visibility.js';

export async function showRider(world, me, { id }) {
  const [riders, requests] = await Promise.all([
    loadRiders(world, [id]),
    world.db.Request.collection.find({ pair: pairOf(me._id, id) }).toArray(),
  ]);
  const rider = requireVisible(me, riders.get(id));
  const calendars = await loadCalendars(world, [me, rider]);
  const now = world.clock.now();

  const [mine, theirs] = [calendars.get(me._id).days, calendars.get(id).days];
  const commonGround = commonGroundOf(me, rider, calendars);
  const resortIds = [
    ...new Set([
      rider.homeResortId,
      ...commonGround.resortIds,
      ...theirs.map((day) => day.resortId),
    ]),
  ];
  const resorts = await world.catalogue.including(resortIds);

  return {
    ...profileOf(rider, now),
    today: todayIn(resorts.get(rider.homeResortId), now),
    calendar: theirs,
    myCalendar: mine,
    sharedHalfDays: sharedHalfDays(mine, theirs),
    commonGround,
    resorts: resortIds.map((resortId) => resortView(resorts.get(resortId), now)),
    standing: standingOf(
      me,
      requests.find((request) => request.livePair),
      now,
    ),
    askAgainAt: askAgainAt(me, requests, now),
  };
}
