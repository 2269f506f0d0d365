import { z } from 'zod';

import {
  ABILITIES,
  GENDERS,
  INTERESTS,
  MAIL_KINDS,
  SLOTS,
  SPORTS,
  VISIBILITIES,
  WHO_CAN_ASK,
} from '../../rules/index.js';

// The shapes that several routes answer with. They are strict, and tests hold every answer to its
// shape, so a field cannot leak unnoticed.

export const shape = z.strictObject;
export const text = z.string();
export const id = z.string();
export const count = z.int().nonnegative();
export const flag = z.boolean();
export const day = z.iso.date();
export const instant = z.iso.datetime();
export const slot = z.enum(SLOTS);
export const point = { lat: z.number(), lng: z.number() };

export const listOf = (item, beside) =>
  shape({ items: z.array(item), nextCursor: text.nullable(), ...beside });

export const place = shape({ id, name: text, country: text, region: text.nullish(), ...point });

export const resort = place.extend({
  timeZone: text,
  utcOffsets: z
    .array(shape({ minutes: z.int(), until: instant.nullable() }))
    .describe('How far its clocks are ahead of UTC up to each instant, for the next two years'),
  passIds: z.array(id),
  area: shape({ id, name: text }).nullable(),
  linkedIds: z.array(id).describe('The resorts of its area, itself included'),
});

export const photo = shape({ id, url: text });

export const card = shape({
  id,
  displayName: text,
  age: count,
  photos: z.array(photo),
  sport: z.enum(SPORTS),
  ability: z.enum(ABILITIES),
  pro: flag,
});

export const profile = card.extend({
  homeResortId: id,
  passIds: z.array(id),
  languages: z.array(text),
  interests: z.array(z.enum(INTERESTS)),
  nationality: text,
  experience: count.nullable(),
});

export const user = profile.extend({
  email: text.nullable(),
  birthDate: day,
  gender: z.enum(GENDERS),
  timeZone: text,
  homeResort: resort,
  whoCanAsk: z.enum(WHO_CAN_ASK),
  visibility: z.enum(VISIBILITIES),
  fixedPlaceId: id.nullable(),
  fixedPlace: place.nullable(),
  alertsOn: flag,
  alertFilters: z.record(text, z.union([z.array(text), count])),
  mailsOn: flag,
  mailKinds: z.record(z.enum(MAIL_KINDS), flag),
  usualWeek: z.array(slot.nullable()).nullable(),
  tier: z.enum(['free', 'pro']),
  proUntil: instant.nullable(),
  trialUsed: flag,
  hostAgainAt: instant.nullable().describe('Set while this week’s free event is used'),
  hiddenPhotos: count.describe('How many of my photos a moderator has hidden'),
  sample: flag,
  createdAt: instant,
});

export const ride = shape({ resortId: id, date: day, slot });

export const calendar = z.array(ride.extend({ visiting: z.literal(true).optional() }));

export const commonGround = shape({
  resortIds: z.array(id),
  passIds: z.array(id),
  dates: z.array(day),
  interests: z.array(text),
});

export const standing = shape({
  state: z.enum(['none', 'asked', 'waiting', 'chatting']),
  closed: z.literal(true).optional().describe('They take no request from me'),
  requestId: id.optional(),
  chatId: id.optional(),
  ride: ride.optional(),
  resort: resort.optional(),
}).describe('asked: I asked them. waiting: they asked me.');

export const message = shape({
  id,
  chatId: id,
  seq: count,
  clientId: text,
  sender: shape({ id, displayName: text }),
  inRoom: z.literal(true).optional(),
  kind: z.literal('plan').optional(),
  wasNote: z.literal(true).optional(),
  folded: z.literal(true).optional().describe('It may be offensive. Show it only when asked'),
  text,
  createdAt: instant,
});

export const plan = ride.extend({
  id,
  chatId: id,
  resort,
  time: text.nullable(),
  startsAt: instant,
  endsAt: instant,
  meetPoint: text.nullable(),
  wearing: shape({ mine: text.nullable(), theirs: text.nullable() }),
  proposedBy: id,
  confirmed: flag,
  awaitsMe: flag,
  version: count,
  notFreeIds: z.array(id).describe('The riders who have cleared this half-day in their calendar'),
});

export const refusal = shape({
  error: z.looseObject({
    code: text,
    message: text,
    fields: z.record(text, text).optional(),
    retryAfter: count.optional(),
  }),
});
