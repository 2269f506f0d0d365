import { pageByDate } from './pages.js';
import { newId, recordSchema } from './record.js';

export const Block = recordSchema(
  'blocks',
  { blockerId: String, blockedId: String, createdAt: Date },
  [[{ blockerId: 1, blockedId: 1 }, { unique: true }], [{ blockedId: 1 }]],
);

const byOrAgainst = (ids) => ({ $or: [{ blockerId: { $in: ids } }, { blockedId: { $in: ids } }] });

export const blockQueries = (blocks) => ({
  exists: async (blockerId, blockedId) => Boolean(await blocks.findOne({ blockerId, blockedId })),
  pageBy: (blockerId, page) => pageByDate(blocks, { blockerId }, { createdAt: -1 }, page),
  involving: (ids) => blocks.find(byOrAgainst(ids)),
  add: (blockerId, blockedId, createdAt) =>
    blocks.updateOne(
      { blockerId, blockedId },
      { $setOnInsert: { _id: newId(), createdAt } },
      { upsert: true },
    ),
  remove: (blockerId, blockedId) => blocks.deleteIfThere({ blockerId, blockedId }),
  removeInvolving: (ids) => blocks.deleteMany(byOrAgainst(ids)),
});
