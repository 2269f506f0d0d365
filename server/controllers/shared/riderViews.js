import {
  ageOn,
  DELETED_RIDER_NAME,
  hostAgainAt,
  MAIL_KINDS,
  MINUTE,
  tierOf,
  todayIn,
} from '../../../rules/index.js';
import { closedWith, openingOf } from '../../services/jsonText.js';
import { zoneOf } from '../../services/zones.js';

// Which fields of a rider leave the server. Others get a name, a card or a profile, never more.

export const photoView = (id) => ({ id, url: `/photos/${id}` });

export const shownPhotoIds = ({ photoIds, hiddenPhotoIds }) =>
  photoIds.filter((id) => !hiddenPhotoIds.includes(id));

// Lists show the same copy of a rider many times, and no copy is ever changed.
const photoViews = new WeakMap();
const cardOpenings = new WeakMap();

function photosOf(rider) {
  if (!photoViews.has(rider)) photoViews.set(rider, shownPhotoIds(rider).map(photoView));
  return photoViews.get(rider);
}

export const ageOf = (rider, now) => ageOn(rider.birthDate, todayIn(zoneOf(rider), now));

export const nameOf = (rider) => rider?.displayName ?? DELETED_RIDER_NAME;

/** `beside` is what the list at hand adds, such as a pin or a half-day. */
export const cardOf = (rider, now, beside) => ({
  id: rider._id,
  displayName: rider.displayName,
  age: ageOf(rider, now),
  photos: photosOf(rider),
  sport: rider.sport,
  ability: rider.ability,
  pro: tierOf(rider, now) === 'pro',
  ...beside,
});

/** An age changes only as a minute turns, and a tier only at its lapse. */
function cardHoldsUntil(rider, now) {
  const nextMinute = (Math.floor(now / MINUTE) + 1) * MINUTE;
  return tierOf(rider, now) === 'pro' ? Math.min(nextMinute, rider.proUntil) : nextMinute;
}

/** The same card as JSON text, for a route with `itemsAreText`. Only `beside` is encoded each time. */
export function cardTextOf(rider, now, beside) {
  const time = now.getTime();
  let held = cardOpenings.get(rider);
  if (!held || time < held.from || time >= held.until) {
    held = {
      opening: openingOf(cardOf(rider, now)),
      from: time,
      until: cardHoldsUntil(rider, now),
    };
    cardOpenings.set(rider, held);
  }
  return closedWith(held.opening, beside);
}

export const profileOf = (rider, now) =>
  cardOf(rider, now, {
    homeResortId: rider.homeResortId,
    passIds: rider.passIds,
    languages: rider.languages,
    interests: rider.interests,
    nationality: rider.nationality,
    experience: rider.experience,
  });

/** What only the rider gets. */
export const ownRecordOf = (me, now) => ({
  email: me.email,
  birthDate: me.birthDate,
  gender: me.gender,
  timeZone: me.timeZone,
  whoCanAsk: me.whoCanAsk,
  visibility: me.visibility,
  fixedPlaceId: me.fixedPlace?.id ?? null,
  fixedPlace: me.fixedPlace,
  alertsOn: me.alertsOn,
  alertFilters: me.alertFilters,
  mailsOn: me.mailsOn,
  mailKinds: Object.fromEntries(MAIL_KINDS.map((kind) => [kind, me.mailKinds?.[kind] ?? true])),
  usualWeek: me.usualWeek,
  tier: tierOf(me, now),
  proUntil: me.proUntil,
  trialUsed: me.trialUsed,
  hostAgainAt: hostAgainAt(me, now),
  hiddenPhotos: me.photoIds.length - shownPhotoIds(me).length,
  sample: Boolean(me.sample),
  createdAt: me.createdAt,
  ...profileOf(me, now),
});
