import { randomBytes } from 'node:crypto';

import { Schema } from 'mongoose';

/** Random, so an id tells nothing about when or after which other a record was made. */
export const newId = () => randomBytes(12).toString('hex');

/** A schema whose ids are strings and whose queries return plain objects. */
export function recordSchema(collection, fields, indexes = []) {
  const schema = new Schema(
    { _id: { type: String, default: newId }, ...fields },
    { collection, lean: true, versionKey: false, minimize: false, id: false },
  );
  for (const [keys, options] of indexes) schema.index(keys, options);
  return schema;
}

export const enumOf = (values, usual) => ({ type: String, enum: values, default: usual });

export const orNull = (type) => ({ type, default: null });

export const wherePresent = (field, options) => [
  { [field]: 1 },
  { partialFilterExpression: { [field]: { $exists: true } }, ...options },
];

/** Makes a creating call harmless to repeat. The key joins the caller's id and their clientId. */
export const uniqueClientKey = wherePresent('clientKey', { unique: true });

export const clientKeyOf = (ownerId, clientId) => clientId && `${ownerId}:${clientId}`;

export const pairOf = (oneId, otherId) =>
  oneId < otherId ? `${oneId}:${otherId}` : `${otherId}:${oneId}`;

export const idsOf = (records) => records.map(({ _id }) => _id);

export const byId = (records) => new Map(records.map((record) => [record._id, record]));

/** Records whose `remindAt` has come. It is cleared, so a transaction takes each only once. */
export async function takeDueForReminder(table, now, limit) {
  const due = await table.find({ remindAt: { $lte: now } }, { limit });
  if (due.length === 0) return due;
  await table.updateMany({ _id: { $in: due.map(({ _id }) => _id) } }, { $set: { remindAt: null } });
  return due;
}
