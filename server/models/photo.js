import { orNull, recordSchema, uniqueClientKey } from './record.js';

/** The pixels are in GridFS. A photo on a profile has no `discardAt`. */
export const Photo = recordSchema(
  'photos',
  { authId: String, discardAt: orNull(Date), clientKey: String },
  [[{ authId: 1 }], [{ discardAt: 1 }], uniqueClientKey],
);
