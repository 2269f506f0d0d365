import { z } from 'zod';

import { markEditsSchema, markMoveSchema, resortQuery } from '../../rules/index.js';
import {
  moveMarksHome,
  saveAvailability,
  showAvailability,
  showOwnCalendar,
} from '../controllers/calendar/availability.js';
import { calendar, day, id, resort, shape, slot, text } from './answers.js';

const availability = shape({
  resortId: id,
  today: day,
  days: z.array(shape({ date: day, slot: slot.nullable() })),
});

const saved = availability.extend({ rejected: z.array(shape({ date: day, code: text })) });

export const calendarRoutes = {
  'GET /me/availability': {
    summary: 'My marks in the 14 days of one resort',
    input: resortQuery,
    answer: availability,
    run: showAvailability,
  },
  'PUT /me/availability': {
    summary: 'Set or clear days. Of two edits to a day, the later `editedAt` wins',
    input: markEditsSchema,
    answer: saved,
    run: saveAvailability,
  },
  'POST /me/availability/move': {
    summary: 'Move my marks from another resort to my home resort',
    input: markMoveSchema,
    answer: saved,
    run: moveMarksHome,
  },
  'GET /me/calendar': {
    summary: 'My free days at every resort, trip days included',
    answer: shape({
      calendar,
      trips: z.array(shape({ resortId: id, startDate: day, endDate: day })),
      resorts: z.array(resort),
    }),
    run: showOwnCalendar,
  },
};
