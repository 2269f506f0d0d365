import pino from 'pino';

export const isDatabaseError = (error) => /^Mongo/.test(error.name);

// Database and validation errors quote the values involved, which may be a rider's words.
const quotesValues = (error) => isDatabaseError(error) || /^(Validation|Cast)/.test(error.name);

const describeError = (error) => ({
  name: error.name,
  code: error.codeName ?? error.code,
  message: quotesValues(error) ? undefined : error.message,
  stack: error.stack?.match(/^ {4}at .*$/gm)?.join('\n'),
});

/** JSON lines. Callers log route patterns and ids only: never a URL, header or body. */
export const createLog = (level, destination = pino.destination({ sync: false })) =>
  pino({ level, serializers: { error: describeError } }, destination);
