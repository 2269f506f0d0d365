import { z } from 'zod';

import { LIMITS } from '../limits.js';
import { PLAN_MONTHS } from '../tiers.js';
import { ABILITIES, GENDERS, INTERESTS, SPORTS, VISIBILITIES, WHO_CAN_ASK } from '../vocabulary.js';
import { isTimeZone } from '../zones.js';
import {
  choiceField,
  countryField,
  dayField,
  idField,
  languageField,
  lineField,
  passIdField,
  repeatable,
  resortIdField,
  setField,
  slotField,
} from './fields.js';
import { experienceField, filtersSchema } from './filters.js';

const EMAIL_ERROR = 'Enter an e-mail address, like name@example.com.';
const CODE_ERROR = `Enter the ${LIMITS.codeDigits}-digit code.`;
const ZONE_ERROR = 'This must be an IANA time zone, such as Europe/Zurich.';

/** The digits of a code as it was typed or pasted. */
export const digitsOf = (typed) => typed.normalize('NFKC').replace(/\D/g, '');

export const codeRequestSchema = z.object({
  email: z
    .string({ error: EMAIL_ERROR })
    .trim()
    .toLowerCase()
    .max(254, 'An e-mail address can have at most 254 characters.')
    .pipe(z.email(EMAIL_ERROR)),
});

export const codeCheckSchema = codeRequestSchema.extend({
  code: z.string({ error: CODE_ERROR }).overwrite(digitsOf).length(LIMITS.codeDigits, CODE_ERROR),
});

export const appleSignInSchema = z.object({
  identityToken: z.string().min(1).max(8192),
  nonce: z.string().min(1).max(256),
  authorizationCode: z.string().max(1024).nullish(),
});

/** The fields that a rider fills in at onboarding and can edit later. */
export const profileSchema = z.object({
  displayName: lineField('Your name', LIMITS.displayName),
  photoIds: setField(idField())
    .min(1, 'Add at least one photo.')
    .max(LIMITS.photos, `You can have at most ${LIMITS.photos} photos.`),
  sport: choiceField(SPORTS, 'Choose ski, snowboard or both.'),
  ability: choiceField(ABILITIES, 'Choose beginner, intermediate, advanced or expert.'),
  homeResortId: resortIdField,
  passIds: setField(passIdField),
  languages: setField(languageField),
  interests: setField(choiceField(INTERESTS)),
  gender: choiceField(GENDERS, 'Choose a gender, or leave it unspecified.'),
  nationality: countryField,
  timeZone: z.string({ error: ZONE_ERROR }).trim().refine(isTimeZone, ZONE_ERROR),
  experience: experienceField.nullish(),
});

export const newProfileSchema = profileSchema.extend({ birthDate: dayField, ...repeatable });

export const profileChangeSchema = z
  .strictObject({
    ...profileSchema.shape,
    whoCanAsk: choiceField(WHO_CAN_ASK),
    visibility: choiceField(VISIBILITIES),
    fixedPlaceId: idField('Choose a place.').nullable(),
    alertsOn: z.boolean(),
    alertFilters: filtersSchema,
    mailsOn: z.boolean(),
    usualWeek: z
      .array(slotField.nullable())
      .length(7, 'A usual week has seven days, Monday first.')
      .nullable(),
  })
  .partial();

export const purchaseSchema = z.object({
  plan: choiceField(Object.keys(PLAN_MONTHS)),
  ...repeatable,
});
