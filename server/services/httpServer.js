import { createServer, IncomingMessage, ServerResponse } from 'node:http';

import { SECOND } from '../../rules/index.js';

// Longer than a proxy's or a phone's own, so the server never closes a connection as it is reused.
const KEEP_ALIVE_MS = 75 * SECOND;

/** A subclass whose instances have `prototype`'s methods from the start. */
function subclassWith(Base, prototype) {
  class Subclass extends Base {}
  Object.setPrototypeOf(Subclass.prototype, prototype);
  return Subclass;
}

/**
 * Express swaps the prototype of each request and response, which slows every later use of them.
 * Here Node makes them with that prototype, so there is nothing to swap.
 */
export function httpServerFor(app) {
  const Request = subclassWith(IncomingMessage, app.request);
  const Response = subclassWith(ServerResponse, app.response);
  Object.assign(app, { request: Request.prototype, response: Response.prototype });
  return createServer(
    { IncomingMessage: Request, ServerResponse: Response, keepAliveTimeout: KEEP_ALIVE_MS },
    app,
  );
}
