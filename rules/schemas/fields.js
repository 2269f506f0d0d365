import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

import { LIMITS } from '../limits.js';
import { COUNTRY_NAMES, LANGUAGE_NAMES, SLOTS } from '../vocabulary.js';

// Control codes, and the direction overrides that can make a name read as another.
// eslint-disable-next-line no-control-regex
const UNPRINTABLE = /[\u0000-\u0008\u000b-\u001f\u007f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const ONLY_INVISIBLE = /^[\s\u00ad\u200b-\u200f\u2060\u2800\u3164]*$/;

/** Length as a person counts it: a family emoji is one character. */
export const countCharacters = (value) => countGraphemes(value);

const withinLimit = (value, max) =>
  value.length <= max * LIMITS.bytesPerCharacter &&
  new TextEncoder().encode(value).length <= max * LIMITS.bytesPerCharacter &&
  (value.length <= max || countCharacters(value) <= max);

function tidy(value) {
  const printable = value.replace(UNPRINTABLE, '').trim();
  return ONLY_INVISIBLE.test(printable) ? '' : printable;
}

function limited(clean, label, { min = 0, max }) {
  const tooShort = min > 1 ? `${label} needs at least ${min} characters.` : `${label} is empty.`;
  return z
    .string({ error: `${label} is needed, as text.` })
    .overwrite(clean)
    .refine((value) => countCharacters(value.slice(0, 32 * min)) >= min, tooShort)
    .refine((value) => withinLimit(value, max), `${label} can have at most ${max} characters.`)
    .meta({ maxLength: max });
}

/** Text that may run over several lines. */
export const textField = (label, bounds) => limited(tidy, label, bounds);

/** Text on one line, with runs of white space closed up. */
export const lineField = (label, bounds) =>
  limited((value) => tidy(value).replace(/\s+/g, ' ').normalize(), label, bounds);

/** Missing, null and empty all become null. */
export const blankable = (field) => field.nullish().transform((value) => value || null);

export const choiceField = (options, error = `Choose one of: ${options.join(', ')}.`) =>
  z.string({ error }).trim().toLowerCase().meta({ enum: options }).pipe(z.enum(options, { error }));

/** A list without repeats. */
export const setField = (item) =>
  z
    .array(item, { error: 'This must be a list.' })
    .max(LIMITS.choices, `Choose at most ${LIMITS.choices}.`)
    .overwrite((items) => [...new Set(items)]);

export function wholeNumberField(label, { min, max }) {
  const error = `${label} must be a whole number from ${min} to ${max}.`;
  return z.number({ error }).int(error).min(min, error).max(max, error);
}

/** A query string or a text input gives a number as text. */
export const orAsText = (numberField) =>
  z.preprocess(
    (value) => (typeof value === 'string' && value.trim() ? Number(value) : value),
    numberField,
  );

export const idField = (error = 'This must be an id.') =>
  z
    .string({ error })
    .trim()
    .regex(/^[\w.:-]{1,100}$/, error);

export const resortIdField = idField('Choose a resort.');

const CLIENT_ID_ERROR = 'The clientId must be text of 1 to 100 characters.';
export const clientIdField = z
  .string({ error: CLIENT_ID_ERROR })
  .min(1, CLIENT_ID_ERROR)
  .max(100, CLIENT_ID_ERROR);

/** What every creating call accepts: repeating a `clientId` returns the first result. */
export const repeatable = { clientId: clientIdField.optional() };

export const dayField = z.iso
  .date({
    error: ({ input }) => (input ? 'Choose a real date, written as YYYY-MM-DD.' : 'Choose a day.'),
    abort: true,
  })
  .refine((day) => day >= '1900' && day < '3000', 'Check the year of that date.');

export const timeField = z.iso.time({
  precision: -1,
  error: ({ input }) => (input ? 'Give the time as HH:mm.' : 'Choose a time.'),
});

export const instantField = z.iso.datetime({
  offset: true,
  error: 'Give a date and time with its offset, such as 2027-02-10T09:00:00Z.',
});

export const slotField = choiceField(SLOTS);

const COUNTRY_ERROR = 'Choose a country (a two-letter ISO 3166-1 code).';
export const countryField = z
  .string({ error: COUNTRY_ERROR })
  .trim()
  .toUpperCase()
  .pipe(z.enum(Object.keys(COUNTRY_NAMES), { error: COUNTRY_ERROR }));

export const languageField = choiceField(
  Object.keys(LANGUAGE_NAMES),
  'Choose a language (a two-letter ISO 639-1 code).',
);

export const passIdField = idField('Choose a pass.').toLowerCase();

export const pageQuery = z.object({
  limit: orAsText(wholeNumberField('The limit', { min: 1, max: LIMITS.page.max })).default(
    LIMITS.page.usual,
  ),
  cursor: z.string().max(400).optional(),
});

export const searchQuery = pageQuery.extend({
  q: lineField('The search', { max: LIMITS.search }).default(''),
});
