import { recordSchema } from './record.js';

export const Resort = recordSchema('resorts', {
  name: String,
  aliases: [String],
  country: String,
  region: String,
  lat: Number,
  lng: Number,
  timeZone: String,
  passIds: [String],
  rank: Number,
  // Only an imported resort has these links, by which a later import knows it.
  sources: { type: [String], default: undefined },
});

/** One document. Every process reloads its resorts when the version moves. */
export const ResortList = recordSchema('resortList', {
  version: Number,
  bundledDigest: String,
  hasImports: Boolean,
});

const upsertsOf = (resorts, operator) =>
  resorts.map(({ id, ...resort }) => ({
    updateOne: { filter: { _id: id }, update: { [operator]: resort }, upsert: true },
  }));

export const resortQueries = (resorts) => ({
  all: () => resorts.find({}, { sort: { rank: 1 } }),
  saveAll: (list) => resorts.bulkWrite(upsertsOf(list, '$set')),
  addMissing: (list) => resorts.bulkWrite(upsertsOf(list, '$setOnInsert')),
});

const THE_LIST = { _id: 'resorts' };

export const resortListQueries = (lists) => ({
  read: () => lists.findOne(THE_LIST),
  moveVersion: (fields) =>
    lists.updateOne(THE_LIST, { $set: fields, $inc: { version: 1 } }, { upsert: true }),
});
