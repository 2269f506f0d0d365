import { z } from 'zod';

import { LIMITS } from '../limits.js';
import { timeFitsSlot } from '../rideTimes.js';
import { ROOM_TYPES } from '../vocabulary.js';
import {
  blankable,
  choiceField,
  clientIdField,
  dayField,
  idField,
  lineField,
  orAsText,
  pageQuery,
  textField,
  timeField,
  wholeNumberField,
} from './fields.js';
import { rideSchema } from './requests.js';

const counterField = (label) => wholeNumberField(label, { min: 0, max: Number.MAX_SAFE_INTEGER });
const versionField = counterField('The version');
const seqField = counterField('A message number');

export const messageSchema = z.object({
  chatId: idField(),
  clientId: clientIdField,
  text: textField('The message', { min: 1, max: LIMITS.message }),
});

export const historyQuery = pageQuery
  .extend({ after: orAsText(seqField).optional(), before: orAsText(seqField).optional() })
  .refine(({ after, before }) => after === undefined || before === undefined, {
    path: ['before'],
    error: 'Give after or before, not both.',
  });

export const readPositionSchema = z.object({ seq: seqField });

export const ridePlanSchema = rideSchema
  .extend({
    time: z.preprocess((time) => time || null, timeField.nullable()).default(null),
    meetPoint: blankable(lineField('The meeting point', { max: LIMITS.meetPoint })),
    movedFrom: dayField.optional(),
    version: versionField.optional().describe('Of the ride that I saw, or 0 if I saw none'),
  })
  .refine(timeFitsSlot, {
    path: ['time'],
    error: 'A morning ride starts before 12:00, and an afternoon ride from 11:00.',
  });

/** Without a date, a call is about the pair's next ride. */
export const rideQuery = z.object({ date: dayField.optional() });

export const planConfirmationSchema = rideQuery.extend({ version: versionField });

export const callOffQuery = rideQuery.extend({
  rideId: idField().optional().describe('In place of the date, which makes a late repeat harmless'),
});

export const wearingSchema = rideQuery.extend({
  wearing: blankable(lineField('What you wear', { max: LIMITS.wearing })),
});

export const roomSchema = z.object({ type: choiceField(ROOM_TYPES), refId: idField() });
