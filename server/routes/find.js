import { z } from 'zod';

import { companyQuery, findQuery } from '../../rules/index.js';
import { findLocals, findRiders } from '../controllers/find/find.js';
import { showRider } from '../controllers/find/riders.js';
import { findNearbyResorts, showTurnout } from '../controllers/find/turnout.js';
import {
  calendar,
  card,
  commonGround,
  count,
  day,
  flag,
  id,
  instant,
  listOf,
  profile,
  resort,
  ride,
  shape,
  slot,
  standing,
  text,
} from './answers.js';

const fortnight = count.describe(
  'Two bits a day from `today` on, lowest first: morning, afternoon',
);

const where = {
  resortId: id,
  resortName: text.optional().describe('Where it is not the resort that was asked for'),
};

export const findRoutes = {
  'GET /find': {
    summary: 'The riders who are free at a resort on a date',
    input: findQuery,
    answer: listOf(
      card.extend({ ...where, slot, visiting: flag, fortnight, matchingSlots: count, standing }),
      { today: day },
    ),
    itemsAreText: true,
    run: findRiders,
  },
  'GET /find/days': {
    summary: 'How many riders are free on each of the 14 days, and which of my partners are',
    input: companyQuery,
    answer: shape({
      resort,
      today: day,
      days: z.array(shape({ date: day, riders: count, am: count, pm: count })),
      partners: z.array(card.extend({ fortnight })),
    }),
    run: showTurnout,
  },
  'GET /find/locals': {
    summary: 'The riders whose home is there, who used the app lately and are not free on a date',
    input: findQuery,
    answer: listOf(card.extend({ ...where, fortnight, matchingSlots: count, standing })),
    itemsAreText: true,
    run: findLocals,
  },
  'GET /find/nearby': {
    summary: 'Up to three resorts within 100 km that have riders on a date',
    input: findQuery,
    answer: listOf(shape({ resort, km: count, riders: count })),
    run: findNearbyResorts,
  },
  'GET /riders/:id': {
    summary: 'A rider, with our calendars and common ground',
    answer: profile.extend({
      today: day,
      calendar,
      myCalendar: calendar,
      sharedHalfDays: z.array(ride),
      sharedTrips: z.array(shape({ resortId: id, startDate: day, endDate: day })),
      commonGround,
      resorts: z.array(resort),
      standing,
      askAgainAt: instant.nullable(),
    }),
    run: showRider,
  },
};
