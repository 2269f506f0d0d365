import { mongo } from 'mongoose';
import pino from 'pino';

export const isDatabaseError = (error) =>
  error instanceof mongo.MongoError || error.name.startsWith('Mongoose');

// These quote the values involved, which may be a rider's words, address or code.
const quotesValues = (error) =>
  isDatabaseError(error) || /^(Validation|Cast)/.test(error.name) || 'response' in error;

const describeError = (error) => ({
  name: error.name,
  code: error.codeName ?? error.code,
  mailStatus: error.responseCode,
  message: quotesValues(error) ? undefined : error.message,
  stack: error.stack?.match(/^ {4}at .*$/gm)?.join('\n'),
});

/** JSON lines. Callers log route patterns and ids only: never a URL, header or body. */
export const createLog = (level, destination = pino.destination({ sync: false })) =>
  pino({ level, serializers: { error: describeError } }, destination);
