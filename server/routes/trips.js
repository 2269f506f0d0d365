import { z } from 'zod';

import { pageQuery, scopeQuery, tripChangeSchema, tripSchema } from '../../rules/index.js';
import {
  changeTrip,
  createTrip,
  deleteTrip,
  listTrips,
  showTrip,
} from '../controllers/calendar/trips.js';
import { listTripVisitors } from '../controllers/find/tripVisitors.js';
import { card, day, flag, id, listOf, resort, shape, standing } from './answers.js';

const dates = { startDate: day, endDate: day };

const trip = shape({
  id,
  resortId: id,
  resort,
  ...dates,
  status: z.enum(['upcoming', 'active', 'past']),
  readOnly: flag,
});

export const tripRoutes = {
  'GET /trips': { summary: 'My trips', input: pageQuery, answer: listOf(trip), run: listTrips },
  'POST /trips': {
    summary: 'Plan a trip',
    input: tripSchema,
    answer: trip,
    creates: true,
    run: createTrip,
  },
  'GET /trips/:id': { summary: 'One of my trips', answer: trip, run: showTrip },
  'PATCH /trips/:id': {
    summary: 'Change a trip',
    input: tripChangeSchema,
    answer: trip,
    run: changeTrip,
  },
  'DELETE /trips/:id': { summary: 'Delete a trip', run: deleteTrip },
  'GET /trips/:id/riders': {
    summary: 'The riders whose trips overlap this one, with the first and all runs of shared days',
    input: pageQuery.extend(scopeQuery.shape),
    answer: listOf(card.extend({ ...dates, overlaps: z.array(shape(dates)), standing })),
    itemsAreText: true,
    run: listTripVisitors,
  },
};
