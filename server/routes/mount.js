import { promisify } from 'node:util';

import express from 'express';

import { LIMITS } from '../../rules/index.js';
import {
  requireAccount,
  requireModerator,
  requireRiderSession,
  requireSession,
} from '../controllers/shared/sessions.js';
import { pageTextOf } from '../services/jsonText.js';
import { ROUTES } from './index.js';

// Each guard returns who is calling, which the controller is handed.
const GUARDS = {
  rider: async (world, token) => (await requireRiderSession(world, token)).rider,
  riderSession: requireRiderSession,
  account: requireAccount,
  moderator: requireModerator,
  anySession: requireSession,
  public: (_world, _token, request) => ({ networkAddress: request.ip }),
};

// Whatever the content type says, so that a mislabelled body is never taken for an empty one.
const readJson = express.json({ limit: LIMITS.bodyBytes, type: () => true });

const tokenOf = (request) => request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];

function inputReaderFor({ inQuery, input, readBody = readJson }) {
  if (!input) return () => ({});
  if (inQuery) return (request) => input.parse(request.query);
  const read = promisify(readBody);
  return async (request, response) => {
    await read(request, response);
    return input.parse(request.body ?? {});
  };
}

// Without `response.json`, which copies the text once more and checks for a cached copy.
const sendJsonText = (response, text) =>
  response.setHeader('Content-Type', 'application/json; charset=utf-8').end(text);

const sendJson = (response, answer) => sendJsonText(response, JSON.stringify(answer));

function senderFor({ send, creates, answer, itemsAreText }) {
  if (send) return send;
  if (itemsAreText) return (response, page) => sendJsonText(response, pageTextOf(page));
  if (creates)
    return (response, made) => sendJson(response.status(made.isNew ? 201 : 200), made.answer);
  return answer ? sendJson : (response) => response.status(204).end();
}

/** Every call goes the same way: guard, validation, controller, reply. */
export function mountRoutes(app, world) {
  for (const route of ROUTES) {
    const guard = GUARDS[route.access];
    const readInput = inputReaderFor(route);
    const send = senderFor(route);

    app[route.method](route.path, async (request, response) => {
      response.setHeader('Cache-Control', 'no-store');
      response.setHeader('Server-Time', world.clock.now().getTime());
      const caller = await guard(world, tokenOf(request), request);
      const input = { ...(await readInput(request, response)), ...request.params };
      send(response, await route.run(world, caller, input));
    });
  }
}
