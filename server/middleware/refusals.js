import { MulterError } from 'multer';
import { ZodError } from 'zod';

import { LIMITS, Refusal } from '../../rules/index.js';
import { isDatabaseError } from '../services/log.js';

/** `interests.2` is reported as `interests`, which is what a form shows. */
const fieldOf = (path) => path.join('.').replace(/(\.\d+)+$/, '') || 'body';

function fromZod({ issues }) {
  const fields = new Map(
    issues
      .toReversed()
      .flatMap(({ code, path, keys, message }) =>
        code === 'unrecognized_keys'
          ? keys.map((key) => [fieldOf([...path, key]), 'This cannot be changed.'])
          : [[fieldOf(path), message]],
      ),
  );
  const message = [...fields.values()].at(-1);
  return new Refusal('invalid', { message, fields: Object.fromEntries(fields) });
}

const tooLarge = (field, limit) =>
  Refusal.ofField(field, `That is over the ${limit} limit.`, 'too_large');

/** Any error as the refusal to answer with. What is not the caller's doing is logged. */
export function refusalFor(error, log) {
  if (error instanceof Refusal) return error;
  if (error instanceof ZodError) return fromZod(error);
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return tooLarge('photo', `${LIMITS.photoBytes / 2 ** 20} MB`);
  }
  if (error.type === 'entity.too.large') return tooLarge('body', `${LIMITS.bodyBytes / 1024} KB`);
  if (error instanceof URIError) return Refusal.ofField('path', 'That address cannot be read.');
  if (error.status === 404) return new Refusal('not_found');
  if (error.status < 500) return Refusal.ofField('body', 'That request cannot be read.');

  log.error({ error }, 'a call failed');
  return new Refusal(isDatabaseError(error) ? 'unavailable' : 'server_fault');
}

export const answerRefusals = (log) => (error, _request, response, _next) => {
  const refusal = refusalFor(error, log);
  if (response.headersSent) return response.destroy();
  if (refusal.details.retryAfter) response.set('Retry-After', refusal.details.retryAfter);
  response.status(refusal.status).json({ error: refusal });
};
