import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';

import express from 'express';

import { LIMITS } from '../../rules/index.js';
import {
  requireAccount,
  requireModerator,
  requireOperator,
  requireRiderSession,
  requireSession,
} from '../controllers/shared/sessions.js';
import { createFloodGuard, createTurns } from '../services/admission.js';
import { pageTextOf } from '../services/jsonText.js';
import { ROUTES } from './index.js';

// Each guard returns who is calling, which the controller is handed.
const GUARDS = {
  rider: async (world, token) => (await requireRiderSession(world, token)).rider,
  riderSession: requireRiderSession,
  account: requireAccount,
  moderator: requireModerator,
  operator: requireOperator,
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

// A shorter answer fits in a packet or two as it is.
const WORTH_COMPRESSING = 2000;

// Without `response.json`, which copies the text once more and checks for a cached copy.
function sendJsonText(response, text) {
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  if (text.length < WORTH_COMPRESSING || !response.req.acceptsEncodings('gzip'))
    return response.end(text);
  return response.setHeader('Content-Encoding', 'gzip').end(gzipSync(text, { level: 1 }));
}

const sendJson = (response, answer) => sendJsonText(response, JSON.stringify(answer));

function senderFor({ send, creates, answer, itemsAreText }) {
  if (send) return send;
  if (itemsAreText) return (response, page) => sendJsonText(response, pageTextOf(page));
  if (creates)
    return (response, made) => sendJson(response.status(made.isNew ? 201 : 200), made.answer);
  return answer ? sendJson : (response) => response.status(204).end();
}

/**
 * Every call goes the same way: admission, guard, validation, controller, reply. A call does not
 * count as under way while its body arrives, so a slow upload takes no room.
 */
export function mountRoutes(app, world) {
  const countWrite = createFloodGuard(
    world.rates.writes,
    world.clock,
    'That is a lot of changes at once. Wait a moment.',
  );

  const inTurn = createTurns();
  const { admission } = world;

  for (const route of ROUTES) {
    const guard = GUARDS[route.access];
    const readInput = inputReaderFor(route);
    const send = senderFor(route);

    app[route.method](route.path, async (request, response) => {
      response.setHeader('Cache-Control', 'no-store');
      response.setHeader('Server-Time', world.clock.now().getTime());
      const token = tokenOf(request);
      admission.requireRoom(route.rank, token);
      const caller = await admission.run(async () => guard(world, token, request));
      if (route.method !== 'get' && caller.authId) countWrite(caller.authId);
      const input = { ...(await readInput(request, response)), ...request.params };
      async function answer() {
        if (request.socket.destroyed) return;
        const run = async () => route.run(world, caller, input);
        send(response, await admission.run(run, route.patience));
      }
      await (caller?.authId ? inTurn(caller.authId, answer) : answer());
    });
  }
}
