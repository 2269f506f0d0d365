import { z } from 'zod';

import { LIMITS } from '../limits.js';
import { REQUEST_BOXES } from '../vocabulary.js';
import {
  blankable,
  choiceField,
  clientIdField,
  dayField,
  idField,
  pageQuery,
  repeatable,
  resortIdField,
  slotField,
  textField,
} from './fields.js';

export const rideSchema = z.object({ resortId: resortIdField, date: dayField, slot: slotField });

export const requestSchema = z.object({
  toId: idField('Choose a rider.'),
  note: blankable(textField('The note', { max: LIMITS.note })),
  ride: blankable(rideSchema),
  ...repeatable,
});

export const recallSchema = z.object({ clientId: clientIdField });

export const requestBoxQuery = pageQuery.extend({
  box: choiceField(REQUEST_BOXES).default('incoming'),
});
