import {
  callOffQuery,
  pageQuery,
  planConfirmationSchema,
  ridePlanSchema,
  rideQuery,
  wearingSchema,
} from '../../rules/index.js';
import { rideCalendarFile } from '../controllers/chats/rideCalendarFile.js';
import { callOffRide } from '../controllers/chats/rideEndings.js';
import { confirmRide, proposeRide, sayWearing } from '../controllers/chats/rides.js';
import { listOwnRides } from '../controllers/chats/rideViews.js';
import { card, listOf, plan } from './answers.js';

export const rideRoutes = {
  'GET /me/rides': {
    summary: 'My rides to come, soonest first',
    input: pageQuery,
    answer: listOf(plan.extend({ rider: card })),
    run: listOwnRides,
  },
  'PUT /chats/:id/plan': {
    summary: 'Propose or change the ride on a date, or move one there with `movedFrom`',
    input: ridePlanSchema,
    answer: plan,
    run: proposeRide,
  },
  'POST /chats/:id/plan/confirm': {
    summary: 'Confirm the version of a ride that I was shown',
    input: planConfirmationSchema,
    answer: plan,
    run: confirmRide,
  },
  'PUT /chats/:id/plan/wearing': {
    summary: 'Say what I will wear on a ride',
    input: wearingSchema,
    answer: plan,
    run: sayWearing,
  },
  'DELETE /chats/:id/plan': { summary: 'Call off a ride', input: callOffQuery, run: callOffRide },
  'GET /chats/:id/plan.ics': {
    summary: 'A ride, as iCalendar',
    input: rideQuery,
    send: (response, file) => response.attachment('ride.ics').send(file),
    run: rideCalendarFile,
  },
};
