import { z } from 'zod';

import { eventChangeSchema, eventSchema, eventsQuery, pageQuery } from '../../rules/index.js';
import {
  cancelEvent,
  changeEvent,
  hostEvent,
  joinEvent,
  leaveEvent,
} from '../controllers/nearby/events.js';
import { listEvents, listOwnEvents, showEvent } from '../controllers/nearby/eventViews.js';
import { card, count, flag, id, instant, listOf, resort, shape, text } from './answers.js';

const event = shape({
  id,
  title: text,
  resortId: id,
  resort,
  startsAt: instant,
  capacity: count,
  womenOnly: flag,
  state: z.enum(['open', 'full', 'cancelled', 'past']),
  going: count,
  joined: flag,
  canJoin: flag,
  hostId: id.nullable(),
  meetPoint: text.nullable(),
  attendees: z.array(card),
}).describe('Of a women-only event, only women get the host, meeting point and attendees');

export const eventRoutes = {
  'GET /events': {
    summary: 'The events at a resort, on one date or from now on',
    input: eventsQuery,
    answer: listOf(event),
    run: listEvents,
  },
  'GET /me/events': {
    summary: 'The events at which I have a seat',
    rank: 'reading',
    input: pageQuery,
    answer: listOf(event),
    run: listOwnEvents,
  },
  'POST /events': {
    summary: 'Host an event',
    input: eventSchema,
    answer: event,
    creates: true,
    run: hostEvent,
  },
  'GET /events/:id': { summary: 'One event', answer: event, run: showEvent },
  'PATCH /events/:id': {
    summary: 'Change my event',
    input: eventChangeSchema,
    answer: event,
    run: changeEvent,
  },
  'POST /events/:id/join': { summary: 'Take a seat', answer: event, run: joinEvent },
  'POST /events/:id/leave': { summary: 'Give up my seat', answer: event, run: leaveEvent },
  'POST /events/:id/cancel': { summary: 'Cancel my event', answer: event, run: cancelEvent },
};
