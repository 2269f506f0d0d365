import { SECOND } from '../../rules/index.js';

/** Logs and counts the route's pattern, never the URL, which can hold a position, a search or a key. */
export const requestLog =
  ({ log, metrics }) =>
  (request, response, next) => {
    const startedAt = performance.now();
    response.on('finish', () => {
      const ms = performance.now() - startedAt;
      const call = {
        method: request.method,
        route: request.route?.path ?? 'other',
        status: response.statusCode,
      };
      metrics.calls.observe(call, ms / SECOND);
      log.info({ ms: Math.round(ms), ...call });
    });
    next();
  };
