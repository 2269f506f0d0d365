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
import { actingAs } from '../shared/transactions.js';
import { loadCalendars } from './calendars.js';

async function loadMarks({ db }, userId, resortId, today) {
  const marks = await db.marks.from(userId, resortId, today);
  return new Map(marks.map((mark) => [mark.date, mark]));
}

function windowView(me, resortId, today, marks, now) {
  const shown = mayMarkAt(me, resortId, now);
  const slotOn = (date) => (shown && marks.get(date)?.slot) || null;
  return { resortId, today, days: windowFrom(today).map((date) => ({ date, slot: slotOn(date) })) };
}

export async function showAvailability(world, me, { resortId = me.homeResortId }) {
  const now = world.clock.now();
  const today = todayIn(await requireResort(world, resortId), now);
  return windowView(me, resortId, today, await loadMarks(world, me._id, resortId, today), now);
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

async function applyEdits(tx, me, resort, edits) {
  const now = tx.clock.now();
  const resortId = resort.id;
  const today = todayIn(resort, now);
  const inWindow = ({ date }) => windowFrom(today).includes(date);
  // Clearing is allowed anywhere, so a rider can always take back what others might see.
  if (edits.some(({ slot }) => slot) && !mayMarkAt(me, resortId, now)) {
    throw new Refusal('limit_resort');
  }

  const before = await loadMarks(tx, me._id, resortId, today);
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
  return actingAs(world, [_id], (tx, me) => applyEdits(tx, me, resort, days));
}

/** Moves my marks from a former home resort to the present one. Days marked there stay. */
export async function moveMarksHome(world, { _id }, { fromResortId }) {
  const from = await requireResort(world, fromResortId, 'fromResortId');

  return actingAs(world, [_id], async (tx, me) => {
    const now = tx.clock.now();
    const home = await requireResort(tx, me.homeResortId);
    const marksAt = (resort) => loadMarks(tx, _id, resort.id, todayIn(resort, now));
    const atHome = await marksAt(home);
    const moving = from.id === home.id ? [] : [...(await marksAt(from)).values()];
    const marked = moving.filter(({ slot }) => slot).map(({ date, slot }) => ({ date, slot }));

    await applyEdits(
      tx,
      me,
      from,
      marked.map(({ date }) => ({ date, slot: null })),
    );
    const unmarkedAtHome = marked.filter(({ date }) => !atHome.get(date)?.slot);
    return applyEdits(tx, me, home, unmarkedAtHome);
  });
}
