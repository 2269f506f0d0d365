import { z } from 'zod';

import { LIMITS } from '../limits.js';
import { ROOM_TYPES } from '../vocabulary.js';
import {
  blankable,
  choiceField,
  clientIdField,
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

export const ridePlanSchema = rideSchema.extend({
  time: z.preprocess((time) => time || null, timeField.nullable()).default(null),
  meetPoint: blankable(lineField('The meeting point', { max: LIMITS.meetPoint })),
});

export const planConfirmationSchema = z.object({ version: counterField('The version') });

export const roomSchema = z.object({ type: choiceField(ROOM_TYPES), refId: idField() });
