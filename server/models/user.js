import { ABILITIES, GENDERS, SPORTS, VISIBILITIES, WHO_CAN_ASK } from '../../rules/index.js';
import { enumOf, newId, orNull, recordSchema, wherePresent } from './record.js';

export const User = recordSchema(
  'users',
  {
    authId: String,
    email: orNull(String),
    status: enumOf(['active', 'suspended', 'deleted'], 'active'),
    createdAt: Date,
    // When they last used the app, to within a day.
    seenAt: Date,
    clientKey: String,
    sample: Boolean,

    birthDate: String,
    displayName: String,
    photoIds: [String],
    sport: enumOf(SPORTS),
    ability: enumOf(ABILITIES),
    gender: enumOf(GENDERS),
    genderChangedAt: Date,
    nationality: String,
    languages: [String],
    interests: [String],
    passIds: [String],
    experience: orNull(Number),
    homeResortId: String,
    timeZone: String,

    whoCanAsk: enumOf(WHO_CAN_ASK, 'everyone'),
    visibility: enumOf(VISIBILITIES, 'hidden'),
    fixedPlace: orNull(Object),
    visibilityChosenAt: Date,
    alertsOn: { type: Boolean, default: false },
    alertFilters: { type: Object, default: () => ({}) },
    mailsOn: { type: Boolean, default: true },
    // A kind of mail is on unless it is false here.
    mailKinds: Object,
    usualWeek: orNull(Object),

    proUntil: orNull(Date),
    trialUsed: { type: Boolean, default: false },
    // How much of each allowance is used, by name. See rules/allowances.js.
    tallies: { type: Object, default: () => ({}) },

    // Everyone on the other side of a block, in either direction, so no read needs a second query.
    hiddenIds: [String],
    hiddenPhotoIds: [String],
    hiddenName: String,
    // The read position in each joined room, by chat id.
    rooms: { type: Object, default: () => ({}) },
    // Drawn anew by every transaction that concerns the rider. That makes those take turns, and
    // shows whether a copy of the rider is current.
    stamp: { type: String, default: newId },

    // These outlive a deletion, so that signing up again sheds neither blocks nor a suspension.
    suspended: Boolean,
    deletedAt: Date,
    // The same for all accounts of one mailbox, which are each other's kin.
    mailboxId: String,
    firstId: String,
  },
  [
    [{ authId: 1 }, { unique: true }],
    [{ mailboxId: 1 }],
    [{ homeResortId: 1, _id: 1, seenAt: 1 }],
    [{ whoCanAsk: 1, visibility: 1 }],
    wherePresent('deletedAt'),
  ],
);

/** All that a card, a profile or a filter needs. */
const PROFILE_FIELDS = {
  stamp: 1,
  status: 1,
  displayName: 1,
  birthDate: 1,
  timeZone: 1,
  photoIds: 1,
  hiddenPhotoIds: 1,
  sport: 1,
  ability: 1,
  proUntil: 1,
  homeResortId: 1,
  passIds: 1,
  interests: 1,
  gender: 1,
  nationality: 1,
  languages: 1,
  experience: 1,
  whoCanAsk: 1,
};

const SENDER_FIELDS = {
  status: 1,
  displayName: 1,
  hiddenIds: 1,
  rooms: 1,
  createdAt: 1,
  firstId: 1,
  'tallies.messages': 1,
  'tallies.longTexts': 1,
};
const LISTING_FIELDS = { ...PROFILE_FIELDS, alertsOn: 1, alertFilters: 1 };

/** A mailbox's first account, which names its owner through every deletion. */
export const personIdOf = (rider) => rider?.firstId ?? rider?._id;

export const sameMailboxAs = ({ authId, mailboxId }) => ({
  $or: [{ authId }, { mailboxId: mailboxId ?? authId }],
});

/** Reads only. The writes are in riderWrites.js. */
export const riderQueries = (users) => ({
  byId: (_id) => users.findOne({ _id }),
  byIds: (ids) => users.find({ _id: { $in: ids } }),
  ofAccount: (authId) => users.findOne({ authId }),
  /** Every account of a mailbox, deleted ones included. */
  kinOf: (rider) => users.find(sameMailboxAs(rider)),
  /** By the start of their name, whatever its case and accents. */
  named: (start, limit) =>
    users.find(
      { displayName: { $gte: start, $lt: `${start}\uffff` } },
      { limit, collation: { locale: 'en', strength: 1 } },
    ),
  guardedOnMap: () =>
    users.find(
      { whoCanAsk: { $in: ['women', 'nobody'] }, visibility: { $ne: 'hidden' } },
      { projection: { whoCanAsk: 1 } },
    ),
  locals: ({ resortIds, seenSince, afterId = '' }, limit) =>
    users.find(
      { homeResortId: { $in: resortIds }, _id: { $gt: afterId }, seenAt: { $gt: seenSince } },
      { sort: { _id: 1 }, limit, projection: { _id: 1 } },
    ),
  activeSamples: () => users.find({ sample: true, status: 'active' }),
  deletedBy: (instant) => users.find({ deletedAt: { $lte: instant } }),
  forDelivery: (ids) => users.find({ _id: { $in: ids } }, { projection: SENDER_FIELDS }),
  forListing: (ids) => users.find({ _id: { $in: ids } }, { projection: LISTING_FIELDS }),

  /** The profiles of those riders whose stamp is none of these. */
  profilesChangedSince: (ids, stamps) =>
    users.find({ _id: { $in: ids }, stamp: { $nin: stamps } }, { projection: PROFILE_FIELDS }),

  idsNotAlertedToday: (ids, now) =>
    users.distinct('_id', { _id: { $in: ids }, 'tallies.alerts.resetAt': { $not: { $gt: now } } }),
});
