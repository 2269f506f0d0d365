import { dayField, eventSchema } from '@ski-buddy/rules';
import { z } from 'zod';

import { startOf } from '../../components/events/eventFacts';

// The form holds the start as clocks at the resort show it, and not as an instant.

export const eventFormSchema = eventSchema
  .omit({ startsAt: true })
  .extend({ date: dayField, time: z.iso.time({ error: 'Choose a time.' }) });

export function formValuesOf(event) {
  const { title, resortId, meetPoint, capacity, womenOnly } = event;
  return { title, resortId, meetPoint, capacity, womenOnly, ...startOf(event) };
}

export const blankEventAt = (resortId, date = null) => ({
  title: '',
  resortId,
  meetPoint: '',
  date,
  time: '09:00',
  capacity: 8,
  womenOnly: false,
});
