import {
  DAY,
  LIFETIMES,
  LIMITS,
  nameProblem,
  perksOf,
  Refusal,
  timeOfEdit,
  todayIn,
  tooSoon,
  UNKNOWN_ZONE,
  usesPaidFilters,
} from '../../../rules/index.js';
import { roomIdOf } from '../../models/chats.js';
import { clientKeyOf, newId } from '../../models/record.js';
import { personIdOf } from '../../models/user.js';
import { isCoarse } from '../../services/wordFilter.js';
import { zoneNamed, zoneOf } from '../../services/zones.js';
import { leaveRooms } from '../chats/rooms.js';
import { leaveEvents } from '../nearby/eventSeats.js';
import { resetPin } from '../nearby/pins.js';
import { inheritBlocks } from '../safety/blocks.js';
import { retractNews } from '../shared/news.js';
import { discardUploads, keepOnlyPhotos, removeDiscardedPhotos } from '../shared/photos.js';
import { flagWords } from '../shared/reportQueue.js';
import { findResort, PASSES, requirePlace, requireResort, resortView } from '../shared/resorts.js';
import { ageOf, ownRecordOf } from '../shared/riderViews.js';
import { actingAs, inTransaction } from '../shared/transactions.js';
import { requireGoodMailbox } from './kin.js';

export const showMe = async (world, me) => ({
  ...ownRecordOf(me, world.clock.now()),
  homeResort: resortView(await findResort(world, me.homeResortId), world.clock.now()),
});

async function checkReferences(world, { homeResortId, passIds = [] }) {
  if (homeResortId) await requireResort(world, homeResortId, 'homeResortId');
  const unknown = passIds.find((id) => !PASSES.some((pass) => pass.id === id));
  if (unknown) throw Refusal.ofField('passIds', `We do not know the pass "${unknown}".`);
}

/** The zone to store. A phone that cannot tell its own gets the home resort's. */
async function chooseZone(world, { timeZone, homeResortId }) {
  if (timeZone === UNKNOWN_ZONE) return (await findResort(world, homeResortId)).timeZone;
  if (zoneNamed(timeZone)) return timeZone;
  throw Refusal.ofField('timeZone', 'This must be an IANA time zone, such as Europe/Zurich.');
}

async function checkAge(world, authId, profile) {
  const now = world.clock.now();
  const age = ageOf(profile, now);
  if (age > LIMITS.maxAge || profile.birthDate > todayIn(zoneOf(profile), now)) {
    throw Refusal.ofField('birthDate', 'Check the year of your birth date.');
  }
  if (age < LIMITS.minAge) {
    await discardUploads(world, { authId });
    throw new Refusal('under_age');
  }
}

export async function createProfile(world, { authId, email }, { clientId, ...asked }) {
  await checkReferences(world, asked);
  const profile = { ...asked, timeZone: await chooseZone(world, asked) };
  await checkAge(world, authId, profile);
  checkWhoCanAsk(profile);
  const clientKey = clientKeyOf(authId, clientId);

  async function create(tx) {
    const now = tx.clock.now();
    const earlier = await tx.db.riders.ofAccount(authId);
    if (earlier && !earlier.deletedAt) {
      if (!clientKey || earlier.clientKey !== clientKey) throw new Refusal('already_onboarded');
      return { isNew: false, me: earlier };
    }

    const _id = newId();
    const { mailboxId, kin } = await requireGoodMailbox(tx, { authId, email });
    // Writing to the kin makes a block or suspension of theirs come before or after this.
    for (const account of kin) await tx.db.riderWrites.change(account._id, { mailboxId });
    if (earlier) await tx.db.riderWrites.change(earlier._id, { authId: earlier._id });
    await keepOnlyPhotos(tx, authId, profile.photoIds);
    const me = await tx.db.riderWrites.add({
      ...profile,
      _id,
      authId,
      email,
      clientKey,
      createdAt: now,
      seenAt: now,
      mailboxId,
      firstId: personIdOf(kin[0]),
      trialUsed: kin.some(({ trialUsed }) => trialUsed),
    });
    if (kin.length > 0) await inheritBlocks(tx, kin, _id);
    if (isCoarse(me.displayName)) await flagWords(tx, me);
    return { isNew: true, me };
  }

  const { isNew, me } = await world.locks.acquire(authId, () => inTransaction(world, create));
  return { isNew, answer: await showMe(world, me) };
}

function genderChange(me, gender, now) {
  const allowedAt = +(me.genderChangedAt ?? -Infinity) + LIFETIMES.genderChangeWait;
  if (now < allowedAt) {
    const days = LIFETIMES.genderChangeWait / DAY;
    throw tooSoon(allowedAt, now, `You can change your gender once in ${days} days.`);
  }
  // "Women only" is offered to women. A rider who loses it gets "nobody", the safer choice.
  const losesWomenOnly = me.whoCanAsk === 'women' && gender !== 'woman';
  return { genderChangedAt: now, ...(losesWomenOnly && { whoCanAsk: 'nobody' }) };
}

/** A choice that waited for signal never undoes one that was made later, on another device. */
function visibilityChange(me, { visibilityChosenAt: claimedAt, ...choice }, now) {
  if (Object.keys(choice).length === 0) return {};
  const visibilityChosenAt = timeOfEdit(claimedAt, me.visibilityChosenAt, now);
  return visibilityChosenAt < me.visibilityChosenAt ? {} : { ...choice, visibilityChosenAt };
}

function checkWhoCanAsk({ whoCanAsk, gender }) {
  if (whoCanAsk === 'women' && gender !== 'woman') {
    throw Refusal.ofField('whoCanAsk', 'Requests from women only is a choice for women.');
  }
}

async function checkNewName(tx, rider) {
  const { displayName, hiddenName } = rider;
  const problem =
    displayName === hiddenName ? 'A moderator has hidden that name.' : nameProblem(displayName);
  if (problem) throw Refusal.ofField('displayName', problem);
  if (isCoarse(displayName)) await flagWords(tx, rider);
}

function checkSettings(before, after, change, now) {
  checkWhoCanAsk(after);
  if (after.visibility === 'fixed' && !after.fixedPlace) {
    throw Refusal.ofField('fixedPlaceId', 'Choose a place for your fixed spot.');
  }
  const asksForAlerts = change.alertsOn || usesPaidFilters(change.alertFilters ?? {});
  if (asksForAlerts && !perksOf(before, now).alerts) throw new Refusal('limit_alerts');
}

async function followThrough(tx, before, after) {
  if (before.gender === 'woman' && after.gender !== 'woman') {
    await leaveEvents(tx, after._id, { womenOnly: true });
  }
  if (before.visibility !== after.visibility || before.fixedPlace?.id !== after.fixedPlace?.id) {
    await resetPin(tx, before, after);
  }
  if (before.whoCanAsk !== after.whoCanAsk)
    await retractNews(tx, { aboutId: after._id, kind: 'alert' });
  const lostPassIds = before.passIds.filter((id) => !after.passIds.includes(id));
  await leaveRooms(
    tx,
    after,
    lostPassIds.map((id) => roomIdOf('pass', id)),
  );
  tx.live.tell([after._id], 'me:update', {});
}

export async function changeProfile(world, caller, input) {
  const { _id } = caller;
  const { visibility, fixedPlaceId, visibilityChosenAt, ...asked } = input;
  await checkReferences(world, asked);
  if ('timeZone' in asked) asked.timeZone = await chooseZone(world, { ...caller, ...asked });
  const onMap = { visibilityChosenAt, ...(visibility && { visibility }) };
  if (fixedPlaceId !== undefined) {
    onMap.fixedPlace = fixedPlaceId && (await requirePlace(world, fixedPlaceId));
  }

  const changed = await actingAs(world, [_id], async (tx, me) => {
    const now = tx.clock.now();
    const changesGender = asked.gender && asked.gender !== me.gender;
    const change = {
      ...(changesGender && genderChange(me, asked.gender, now)),
      ...visibilityChange(me, onMap, now),
      ...asked,
      ...(asked.mailKinds && { mailKinds: { ...me.mailKinds, ...asked.mailKinds } }),
    };
    const after = { ...me, ...change };
    checkSettings(me, after, change, now);
    if (after.displayName !== me.displayName) await checkNewName(tx, after);

    if (change.photoIds) await keepOnlyPhotos(tx, me.authId, change.photoIds);
    await tx.db.riderWrites.change(_id, change);
    await followThrough(tx, me, after);
    return after;
  });
  if (asked.photoIds) world.background.run(() => removeDiscardedPhotos(world));
  return showMe(world, changed);
}
