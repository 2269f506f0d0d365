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
