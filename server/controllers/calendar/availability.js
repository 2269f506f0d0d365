import {
  LIMITS,
  mayMarkAt,
  Refusal,
  supersedes,
  timeOfEdit,
  todayIn,
  windowFrom,
} from '../../../rules/index.js';
import { requireResort, resortView } from '../shared/resorts.js';
import { actingAs, requireStillActive, riderKeyOf } from '../shared/transactions.js';
import { loadCalendars } from './calendars.js';

async function loadMarks({ db, clock }, userId, resort) {
  const marks = await db.marks.from(userId, resort.id, todayIn(resort, clock.now()));
  return new Map(marks.map((mark) => [mark.date, mark]));
}

function windowView(me, resortId, today, marks, now) {
  const shown = mayMarkAt(me, resortId, now);
  const slotOn = (date) => (shown && marks.get(date)?.slot) || null;
  return { resortId, today, days: windowFrom(today).map((date) => ({ date, slot: slotOn(date) })) };
}

export async function showAvailability(world, me, { resortId = me.homeResortId }) {
  const resort = await requireResort(world, resortId);
  const marks = await loadMarks(world, me._id, resort);
  const now = world.clock.now();
  return windowView(me, resortId, todayIn(resort, now), marks, now);
}

/** My free days at every resort, trip days included. */
export async function showOwnCalendar(world, me) {
  const { days, trips, resortIds } = (await loadCalendars(world, [me])).get(me._id);
  const ids = [...new Set([...resortIds, ...days.map((day) => day.resortId)])];
  const resorts = await world.catalogue.including(ids);
  return {
    calendar: days,
    trips: trips.map(({ resortId, startDate, endDate }) => ({ resortId, startDate, endDate })),
    resorts: ids.map((id) => resortView(resorts.get(id), world.clock.now())),
  };
}

const anyMarked = (marks) => [...marks.values()].some(({ slot }) => slot);

async function checkRoomForResort(tx, me, today) {
  const resortIds = await tx.db.marks.resortIdsOf(me._id, today);
  if (resortIds.length >= LIMITS.markedResorts) throw new Refusal('too_many_resorts');
}

/** `before` holds my marks at the resort, by date. */
async function applyEdits(tx, me, resort, before, edits) {
  const now = tx.clock.now();
  const resortId = resort.id;
  const today = todayIn(resort, now);
  const inWindow = ({ date }) => windowFrom(today).includes(date);
  // Clearing is allowed anywhere, so a rider can always take back what others might see.
  if (edits.some(({ slot }) => slot) && !mayMarkAt(me, resortId, now)) {
    throw new Refusal('limit_resort');
  }

  const marks = new Map(before);
  for (const { date, slot, editedAt } of edits.filter(inWindow)) {
    const mark = { date, slot, editedAt: timeOfEdit(editedAt, marks.get(date)?.editedAt, now) };
    if (supersedes(mark, marks.get(date))) marks.set(date, mark);
  }
  if (anyMarked(marks) && !anyMarked(before)) await checkRoomForResort(tx, me, today);
  const written = [...marks.values()].filter((mark) => mark !== before.get(mark.date));
  const changes = written
    .map(({ date, slot }) => ({ date, slot, was: before.get(date)?.slot ?? null }))
    .filter(({ slot, was }) => slot !== was);

  if (written.length > 0) await tx.db.riderWrites.saveMarks(me._id, resortId, written);
  if (changes.length > 0) {
    tx.live.tell([me._id], 'calendar:update', { resortId });
    tx.afterCommit((outside) => outside.afterMarkSave({ rider: me, resort, changes }));
  }

  const rejected = edits
    .filter((edit) => !inWindow(edit))
    .map(({ date }) => ({ date, code: 'outside_window' }));
  return { ...windowView(me, resortId, today, marks, now), rejected };
}

export async function saveAvailability(world, { _id }, { resortId, days }) {
  const resort = await requireResort(world, resortId);
  return world.inSharedTransaction(riderKeyOf(_id), async (tx) => {
    const [[me], marks] = await Promise.all([
      tx.db.riderWrites.lock([_id]),
      loadMarks(tx, _id, resort),
    ]);
    return applyEdits(tx, requireStillActive(me), resort, marks, days);
  });
}

/** Moves my marks from a former home resort to the present one. Days marked there stay. */
export async function moveMarksHome(world, { _id }, { fromResortId }) {
  const from = await requireResort(world, fromResortId, 'fromResortId');

  return actingAs(world, [_id], async (tx, me) => {
    const home = await requireResort(tx, me.homeResortId);
    const [atHome, atFormer] = await Promise.all(
      [home, from].map((resort) => loadMarks(tx, _id, resort)),
    );
    const moving = from.id === home.id ? [] : [...atFormer.values()];
    const marked = moving.filter(({ slot }) => slot).map(({ date, slot }) => ({ date, slot }));

    const cleared = marked.map(({ date }) => ({ date, slot: null }));
    await applyEdits(tx, me, from, atFormer, cleared);
    const unmarkedAtHome = marked.filter(({ date }) => !atHome.get(date)?.slot);
    return applyEdits(tx, me, home, atHome, unmarkedAtHome);
  });
}
