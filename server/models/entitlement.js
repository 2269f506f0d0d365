import { PLAN_MONTHS } from '../../rules/index.js';
import { enumOf, recordSchema, uniqueClientKey } from './record.js';

export const Entitlement = recordSchema(
  'entitlements',
  {
    userId: String,
    product: enumOf(Object.keys(PLAN_MONTHS)),
    trial: Boolean,
    expiresAt: Date,
    clientKey: String,
  },
  [[{ userId: 1, expiresAt: -1 }], uniqueClientKey],
);

export const entitlementQueries = (entitlements) => ({
  add: (fields) => entitlements.insertOne(fields),
  byClientKey: (clientKey) => entitlements.findOne({ clientKey }),
  removeOf: (userId) => entitlements.deleteMany({ userId }),
  running: (userId, now) =>
    entitlements.findOne({ userId, expiresAt: { $gt: now } }, { sort: { expiresAt: -1 } }),
});
