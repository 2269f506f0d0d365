import { mongo } from 'mongoose';

// Each write of a collection's `bulkWrite` as an operation of the command that spans collections.
// The driver's own helper for that command drops an undefined value from a filter, which then matches all.
const OPERATIONS = {
  insertOne: (insert, { document }) => ({ insert, document }),
  updateOne: (update, { filter, update: updateMods, upsert = false }) => ({
    update,
    filter,
    updateMods,
    upsert,
  }),
  updateMany: (update, { filter, update: updateMods }) => ({
    update,
    filter,
    updateMods,
    multi: true,
  }),
  replaceOne: (update, { filter, replacement, upsert = false }) => ({
    update,
    filter,
    updateMods: replacement,
    upsert,
  }),
  deleteOne: (place, { filter }) => ({ delete: place, filter }),
  deleteMany: (place, { filter }) => ({ delete: place, filter, multi: true }),
};

/** Keeps a transaction's writes, to any collections, and sends them in order as one command. */
export function createHeldWrites(client, session) {
  const [namespaces, operations] = [[], []];

  return {
    touch: ({ namespace }) => namespaces.includes(namespace),

    hold({ namespace }, writes) {
      if (!namespaces.includes(namespace)) namespaces.push(namespace);
      // A copy, since the caller may change its records before they are sent.
      for (const [kind, details] of structuredClone(writes).flatMap(Object.entries)) {
        operations.push(OPERATIONS[kind](namespaces.indexOf(namespace), details));
      }
    },

    async send() {
      if (operations.length === 0) return;
      const command = {
        bulkWrite: 1,
        ops: operations.splice(0),
        nsInfo: namespaces.splice(0).map((ns) => ({ ns })),
        errorsOnly: true,
      };
      const [failure] = (await client.db('admin').command(command, { session })).cursor.firstBatch;
      if (failure) throw new mongo.MongoServerError(failure);
    },
  };
}
