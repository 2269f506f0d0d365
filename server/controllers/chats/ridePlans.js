import {
  Refusal,
  sharedSlot,
  slotLeftOf,
  todayIn,
  WINDOW_DAYS,
  windowFrom,
} from '../../../rules/index.js';
import { findResort, requireResort, resortView } from '../shared/resorts.js';
import { actingAs } from '../shared/transactions.js';
import { announceChat, isOpen, requireDirectChat } from './chatAccess.js';

export async function checkRide(world, { resortId, date, slot }, fieldPrefix = '') {
  const now = world.clock.now();
  const resort = await requireResort(world, resortId, `${fieldPrefix}resortId`);
  if (!windowFrom(todayIn(resort, now)).includes(date)) {
    const message = `The ride must be within the next ${WINDOW_DAYS} days.`;
    throw Refusal.ofField(`${fieldPrefix}date`, message);
  }
  if (!slotLeftOf({ date, slot }, resort, now)) {
    throw Refusal.ofField(`${fieldPrefix}slot`, `That half-day is already over at ${resort.name}.`);
  }
}

export const planFrom = (ride, proposedBy, now, confirmed = false) => ({
  time: null,
  meetPoint: null,
  ...ride,
  proposedBy,
  confirmed,
  version: +now,
});

/** The members who have cleared the plan's half-day. Never having marked it is no news. */
async function whoDroppedOut({ db }, { memberIds, plan: { resortId, date, slot } }) {
  const [marks, visitingIds] = await Promise.all([
    db.marks.onDay(memberIds, resortId, date),
    db.trips.visitorIdsOn(memberIds, resortId, date),
  ]);
  const isFree = (mark) =>
    mark.slot ? sharedSlot(mark.slot, slot) : visitingIds.includes(mark.userId);
  return marks.filter((mark) => !isFree(mark)).map((mark) => mark.userId);
}

export async function viewPlan(world, chat) {
  if (!chat.plan) return null;
  const resort = await findResort(world, chat.plan.resortId);
  const past = chat.plan.date < todayIn(resort, world.clock.now());
  const notFreeIds = past ? [] : await whoDroppedOut(world, chat);
  return { ...chat.plan, resort: resortView(resort, world.clock.now()), past, notFreeIds };
}

async function replacePlan(world, caller, chatId, nextPlan) {
  const saved = await actingAs(world, [caller._id], async (tx, me) => {
    const chat = await requireDirectChat(tx, me, chatId);
    if (!isOpen(chat)) throw new Refusal('chat_closed');
    const now = tx.clock.now();
    const plan = nextPlan(chat.plan, now);
    await tx.db.chats.change(chatId, { plan, activeAt: now });
    announceChat(tx, chat);
    return { ...chat, plan };
  });
  return viewPlan(world, saved);
}

export async function proposePlan(world, me, { id, ...ride }) {
  await checkRide(world, ride);
  return replacePlan(world, me, id, (plan, now) => {
    const isRepeat = plan && Object.keys(ride).every((field) => plan[field] === ride[field]);
    return isRepeat ? plan : planFrom(ride, me._id, Math.max(now, (plan?.version ?? 0) + 1));
  });
}

/** The version makes sure that what I confirm is what I was shown. */
export const confirmPlan = (world, me, { id, version }) =>
  replacePlan(world, me, id, (plan) => {
    if (plan?.version !== version) throw new Refusal('plan_changed');
    if (plan.proposedBy === me._id) {
      throw Refusal.ofField('version', 'It is for the other rider to confirm your plan.');
    }
    return { ...plan, confirmed: true };
  });

export async function cancelPlan(world, me, { id }) {
  await replacePlan(world, me, id, () => null);
}

/** Tells both riders of each plan that falls on a changed day to look again. */
export async function flagPlansOn(world, saves) {
  const riderIds = saves.map(({ rider }) => rider._id);
  const touches = ({ memberIds, plan }, { rider, resort, changes }) =>
    memberIds.includes(rider._id) &&
    resort.id === plan.resortId &&
    changes.some(({ date }) => date === plan.date);

  for (const chat of await world.db.chats.plannedBy(riderIds)) {
    if (saves.some((save) => touches(chat, save))) announceChat(world, chat);
  }
}
