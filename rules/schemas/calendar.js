import { z } from 'zod';

import { daysBetween } from '../days.js';
import { LIMITS } from '../limits.js';
import {
  choiceField,
  dayField,
  instantField,
  pageQuery,
  repeatable,
  resortIdField,
  slotField,
} from './fields.js';
import { filtersSchema } from './filters.js';

const MOST_EDITS = 100;

/** Without a resort, a call is about the rider's home resort. */
export const resortQuery = z.object({ resortId: resortIdField.optional() });

export const markEditsSchema = z.object({
  resortId: resortIdField,
  days: z
    .array(
      z.object({ date: dayField, slot: slotField.nullable(), editedAt: instantField.nullish() }),
    )
    .max(MOST_EDITS, `One call can name at most ${MOST_EDITS} days.`),
});

export const markMoveSchema = z.object({ fromResortId: resortIdField });

export const scopeQuery = z.object({
  scope: choiceField(['resort', 'area'])
    .optional()
    .describe('`area` adds the resorts that lifts join to this one'),
});

export const companyQuery = filtersSchema.safeExtend({
  ...resortQuery.shape,
  ...scopeQuery.shape,
  slot: choiceField(['am', 'pm']).optional(),
});

export const findQuery = companyQuery.safeExtend({ date: dayField.optional(), ...pageQuery.shape });

const tripFields = z.object({ resortId: resortIdField, startDate: dayField, endDate: dayField });

export const tripSchema = tripFields
  .extend(repeatable)
  .refine(({ startDate, endDate }) => !(endDate < startDate), {
    path: ['endDate'],
    error: 'The trip ends before it starts.',
  })
  .refine(({ startDate, endDate }) => !(daysBetween(startDate, endDate) >= LIMITS.tripDays), {
    path: ['endDate'],
    error: `A trip can be at most ${LIMITS.tripDays} days long.`,
  });

export const tripChangeSchema = tripFields.partial();
