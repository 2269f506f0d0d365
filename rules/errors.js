import { LIMITS } from './limits.js';
import { TIERS } from './tiers.js';

const { free } = TIERS;

/** Every error code, with its HTTP status and a message that is fit to show to a rider. */
export const ERRORS = {
  invalid: [400, 'Something in that is not right.'],
  wrong_code: [400, 'That code is wrong. Check the newest mail.'],
  signed_out: [401, 'Please sign in again.'],

  onboarding_needed: [403, 'Finish your profile first.'],
  under_age: [403, `You must be ${LIMITS.minAge} or over to use Ski Buddy.`],
  suspended: [403, 'This account is suspended.'],
  not_moderator: [403, 'This is for moderators only.'],
  not_local: [403, 'This server answers only on its own machine.'],
  not_taking_requests: [403, 'This rider is not taking requests right now.'],
  women_only: [403, 'This event is for women only.'],
  pass_needed: [403, 'Add this pass to your profile to join its room.'],

  limit_requests: [403, `You have sent your ${free.requestsPerDay} free requests for today.`],
  limit_note: [403, 'A note with your request is part of Pro.'],
  limit_resort: [403, 'Marking days away from your home resort is part of Pro.'],
  limit_trips: [403, 'More than one trip at a time is part of Pro.'],
  limit_events: [403, 'Hosting more than one event a week is part of Pro.'],
  limit_filters: [403, 'That filter is part of Pro.'],
  limit_map: [403, `Seeing more than the nearest ${free.mapRiders} riders is part of Pro.`],
  limit_alerts: [403, 'Alerts are part of Pro.'],

  not_found: [404, 'That is not available.'],

  already_onboarded: [409, 'You already have a profile.'],
  already_pending: [409, 'You have already asked this rider.'],
  request_waiting: [409, 'This rider has already asked you. Accept their request to chat.'],
  already_connected: [409, 'You already have a chat with this rider.'],
  ask_later: [409, 'You cannot ask this rider again yet.'],
  not_pending: [409, 'That request is no longer open.'],
  chat_closed: [409, 'This chat is closed.'],
  plan_changed: [409, 'The plan has changed. Have another look first.'],
  report_changed: [409, 'Another moderator has acted on this. Have another look first.'],
  too_many_rides: [409, `You two can have ${LIMITS.ridesPerPair} rides planned at a time.`],
  too_many_rooms: [409, `You can be in ${LIMITS.rooms} rooms. Leave one to join another.`],
  too_many_resorts: [
    409,
    `You can have days marked at ${LIMITS.markedResorts} resorts. Clear one to mark another.`,
  ],
  too_many_trips: [409, `You can have ${LIMITS.trips} trips at a time. Delete one to add another.`],
  too_many_sockets: [
    409,
    `Ski Buddy is open in ${LIMITS.sockets} places. Close one to use it here.`,
  ],
  event_full: [409, 'This event is full.'],
  event_over: [409, 'This event is over or was cancelled.'],
  host_stays: [409, 'A host cannot leave. Cancel the event instead.'],

  too_large: [413, 'That is too large.'],
  too_soon: [429, 'Too many tries. Wait a moment.'],

  server_fault: [500, 'Something went wrong on our side. Please try again.'],
  unavailable: [503, 'Ski Buddy is briefly unavailable. Please try again.'],
  billing_unavailable: [503, 'Subscriptions cannot be bought yet.'],
};

/** A rule said no. `details` may replace the `message`, and add `fields` or `retryAfter`. */
export class Refusal extends Error {
  constructor(code, { message, ...details } = {}) {
    const [status, usualMessage] = ERRORS[code];
    super(message ?? usualMessage);
    this.code = code;
    this.status = status;
    this.details = details;
  }

  static ofField(field, message, code = 'invalid') {
    return new Refusal(code, { message, fields: { [field]: message } });
  }

  toJSON() {
    return { code: this.code, message: this.message, ...this.details };
  }
}

export const opensPaywall = (code) => Boolean(code?.startsWith('limit_'));
