import { ERRORS } from '@ski-buddy/rules';

const NO_ANSWER = "Can't reach Ski Buddy. Check your signal and try again.";
const NO_ROOM = 'That could not be saved on this device. Free some space and try again.';

/** Why a call failed, whether it went over HTTP or the socket. `message` is fit to show. */
export class Failure extends Error {
  constructor({ code, message, fields, retryAfter, retryable, ...details }) {
    const [status, usualMessage] = ERRORS[code] ?? [];
    super(message ?? usualMessage);
    this.code = code;
    this.fields = fields;
    this.details = details;
    this.retryAfter = retryAfter;
    this.retryable = retryable ?? (status === 429 || status >= 500);
  }
}

export const unreachable = () =>
  new Failure({ code: 'unreachable', message: NO_ANSWER, retryable: true });

export const notStored = () =>
  new Failure({ code: 'not_stored', message: NO_ROOM, retryable: true });
