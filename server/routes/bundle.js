import { parse } from 'node:querystring';

import { match } from 'path-to-regexp';
import { z } from 'zod';

import { LIMITS, Refusal } from '../../rules/index.js';
import { refusalFor } from '../middleware/refusals.js';
import { jointModels } from '../models/index.js';
import { refusal, shape } from './answers.js';

const input = z.object({
  path: z.preprocess((paths) => [paths].flat(), z.array(z.string()).max(LIMITS.bundledCalls)),
});

/** One call that makes several of these routes' reads. Each is answered or refused by itself. */
export function bundleRouteOver(routes) {
  const reads = routes
    .filter(({ rank, access, answer }) => rank === 'reading' && access === 'rider' && answer)
    .map((route) => ({ ...route, matches: match(route.path) }));

  async function read(world, me, address) {
    const [path, query] = address.split('?');
    const route = reads.find(({ matches }) => matches(path));
    if (!route) throw new Refusal('not_found');
    return {
      body: await route.run(world, me, {
        ...route.input?.parse(parse(query)),
        ...route.matches(path).params,
      }),
    };
  }

  async function run(world, me, { path: addresses }) {
    const refuse = (error) => ({ error: refusalFor(error, world.log) });
    const joint = { ...world, db: jointModels(world.connection) };
    return {
      answers: await Promise.all(
        addresses.map((address) => read(joint, me, address).catch(refuse)),
      ),
    };
  }

  return {
    summary: 'Several reads of my own lists and chats in one call. Give each `path` with its query',
    input,
    answer: shape({ answers: z.array(z.union([refusal, shape({ body: z.unknown() })])) }),
    run,
  };
}
