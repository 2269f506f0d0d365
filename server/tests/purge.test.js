import assert from 'node:assert/strict';
import { test } from 'node:test';

import { z } from 'zod';

import { withoutRider } from '../../rules/index.js';
import { ROUTES } from '../routes/index.js';

const GONE = 'the blocked rider';

// Ids that name no rider. Any other field that ends in Id or Ids is taken for a rider's.
const OF_OTHER_THINGS =
  /^(account|chat|client|event|fixedPlace|homeResort|linked|pass|ref|request|resort)Ids?$/;
// These are about the caller, or are for blocking and reporting.
const KEEPS_RIDERS = /^GET \/(me|me\/contacts|blocks|moderation\/.*)$/;

/** An answer of this schema, with the blocked rider in every place where a rider can be. */
function exampleOf(schema, name = '', parent = {}) {
  if (schema.anyOf) return exampleOf(schema.anyOf[0], name, parent);
  if (schema.items) return [exampleOf(schema.items, name)];
  const { properties } = schema;
  if (properties) {
    const fields = Object.entries(properties).map(([key, field]) => [
      key,
      exampleOf(field, key, properties),
    ]);
    return Object.fromEntries(fields);
  }
  const isRiders = 'displayName' in parent && ['id', 'displayName'].includes(name);
  return isRiders || (/Ids?$/.test(name) && !OF_OTHER_THINGS.test(name)) ? GONE : 'something else';
}

test('the app’s purge takes a blocked rider out of every answer that it can cache', () => {
  const examples = ROUTES.filter(
    ({ method, answer, name }) => method === 'get' && answer && !KEEPS_RIDERS.test(name),
  )
    .map(({ name, answer }) => [name, exampleOf(z.toJSONSchema(answer))])
    .filter(([, example]) => JSON.stringify(example).includes(GONE));
  assert.ok(examples.length > 10);

  for (const [name, example] of examples) {
    assert.ok(!JSON.stringify(withoutRider(GONE, example)).includes(GONE), name);
  }
});
