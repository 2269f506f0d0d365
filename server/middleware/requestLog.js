/** Logs the route's pattern, never the URL, which can hold a position, a search or a key. */
export const requestLog = (log) => (request, response, next) => {
  const startedAt = performance.now();
  response.on('finish', () =>
    log.info({
      method: request.method,
      route: request.route?.path,
      status: response.statusCode,
      ms: Math.round(performance.now() - startedAt),
    }),
  );
  next();
};
