import { enumOf, orNull, recordSchema, uniqueClientKey, wherePresent } from './record.js';

export const Request = recordSchema(
  'requests',
  {
    fromId: String,
    toId: String,
    pair: String,
    // The pair again, only while pending or connected. Its unique index allows one such request.
    livePair: String,
    state: enumOf(['pending', 'accepted', 'declined', 'withdrawn', 'expired'], 'pending'),
    note: orNull(String),
    noteHidden: Boolean,
    ride: orNull(Object),
    createdAt: Date,
    clientKey: String,
    chatId: String,
    // Closed by a block, suspension or deletion: it is on no list.
    voided: Boolean,
    // Who ended the connection that this request opened, and when.
    endedBy: String,
    endedAt: Date,
  },
  [
    wherePresent('livePair', { unique: true }),
    uniqueClientKey,
    [{ pair: 1 }],
    [{ toId: 1, state: 1, createdAt: -1, _id: -1 }],
    [{ fromId: 1, state: 1, createdAt: -1, _id: -1 }],
    [{ createdAt: 1 }, { partialFilterExpression: { state: 'pending' } }],
  ],
);
