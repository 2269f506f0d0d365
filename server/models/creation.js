import { clientKeyOf } from './record.js';

/** What an earlier call with this clientId made, or else what `create` makes now. */
export async function createOnce(model, ownerId, clientId, create) {
  const clientKey = clientKeyOf(ownerId, clientId);
  const earlier = clientKey && (await model.collection.findOne({ clientKey }));
  if (earlier) return { isNew: false, record: earlier };
  return { isNew: true, record: await create(clientKey) };
}

/** Stores a record, and returns it with its schema's defaults. */
export const insertRecord = async (model, fields) => (await model.insertOne(fields)).toObject();
