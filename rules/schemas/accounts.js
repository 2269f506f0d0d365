import punycode from 'punycode.js';
import { z } from 'zod';

import { LIMITS } from '../limits.js';
import { nameProblem } from '../names.js';
import { PLAN_MONTHS } from '../tiers.js';
import {
  ABILITIES,
  GENDERS,
  INTERESTS,
  MAIL_KINDS,
  SPORTS,
  VISIBILITIES,
  WHO_CAN_ASK,
} from '../vocabulary.js';
import {
  choiceField,
  countryField,
  dayField,
  idField,
  instantField,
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

const EMAIL = /^[\w'+-]+(\.[\w'+-]+)*@([a-z\d][a-z\d-]*\.)+([a-z]{2,}|xn--[a-z\d-]+)$/;
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** What a phone reports when it cannot tell its zone. */
export const UNKNOWN_ZONE = 'Etc/Unknown';

/** Undoes what keyboards and copying add: capitals, curly apostrophes and invisible marks. */
const cleanAddress = (typed) =>
  typed.normalize('NFKC').replace(INVISIBLE, '').replace(/[‘’ʼ]/g, "'").trim().toLowerCase();

/** An address in the one spelling that its account is kept under, with an `xn--` domain. */
export const emailField = z
  .string({ error: EMAIL_ERROR })
  .overwrite(cleanAddress)
  .max(254, { error: 'An e-mail address can have at most 254 characters.', abort: true })
  .regex(/^[^@]+@[^@]+$/, { error: EMAIL_ERROR, abort: true })
  .overwrite(punycode.toASCII)
  .pipe(z.email({ pattern: EMAIL, error: EMAIL_ERROR }));

/** The digits of a code as it was typed or pasted. */
export const digitsOf = (typed) => typed.normalize('NFKC').replace(/\D/g, '');

export const codeRequestSchema = z.object({ email: emailField });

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
  timeZone: z.string({ error: ZONE_ERROR }).trim().max(64, ZONE_ERROR),
  experience: experienceField.nullish(),
});

export const newProfileSchema = profileSchema.extend({
  // A stored name may break this rule, so a change is held to it only if the name is new.
  displayName: profileSchema.shape.displayName.refine((name) => !nameProblem(name), {
    error: ({ input }) => nameProblem(input),
    when: ({ issues }) => issues.length === 0,
  }),
  birthDate: dayField,
  whoCanAsk: choiceField(WHO_CAN_ASK).optional(),
  ...repeatable,
});

export const profileChangeSchema = z
  .strictObject({
    ...profileSchema.shape,
    whoCanAsk: choiceField(WHO_CAN_ASK),
    visibility: choiceField(VISIBILITIES),
    fixedPlaceId: idField('Choose a place.').nullable(),
    visibilityChosenAt: instantField,
    alertsOn: z.boolean(),
    alertFilters: filtersSchema,
    mailsOn: z.boolean(),
    mailKinds: z.partialRecord(z.enum(MAIL_KINDS), z.boolean()),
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

export const newsReadSchema = z.object({ upTo: instantField });
