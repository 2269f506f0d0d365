import { z } from 'zod';

import { LIMITS } from '../limits.js';
import { resortQuery, scopeQuery } from './calendar.js';
import {
  dayField,
  instantField,
  lineField,
  orAsText,
  pageQuery,
  repeatable,
  resortIdField,
  wholeNumberField,
} from './fields.js';

function degreesField(label, reach) {
  const error = `${label} must be a number from -${reach} to ${reach}.`;
  return z.number({ error }).min(-reach, error).max(reach, error);
}

const lat = degreesField('Latitude', 90);
const lng = degreesField('Longitude', 180);

export const positionSchema = z.object({ lat, lng });

export const originQuery = z
  .object({ lat: orAsText(lat).optional(), lng: orAsText(lng).optional() })
  .refine((query) => (query.lat === undefined) === (query.lng === undefined), {
    path: ['lng'],
    error: 'Give both lat and lng, or neither.',
  });

export const mapQuery = originQuery.safeExtend({
  ...pageQuery.shape,
  clusters: z
    .string()
    .regex(/^\d+(,\d+)*$/, 'Give the ids of clusters, with commas between them.')
    .optional(),
});

const eventFields = z.object({
  title: lineField('The title', LIMITS.eventTitle),
  resortId: resortIdField,
  meetPoint: lineField('The meeting point', { min: 1, max: LIMITS.meetPoint }),
  startsAt: instantField,
  capacity: wholeNumberField('The number of riders', LIMITS.eventCapacity),
  womenOnly: z.boolean(),
});

export const eventSchema = eventFields.extend({
  womenOnly: z.boolean().default(false),
  ...repeatable,
});

export const eventChangeSchema = eventFields.partial();

export const eventsQuery = pageQuery.extend({
  ...resortQuery.shape,
  ...scopeQuery.shape,
  date: dayField.optional(),
});
