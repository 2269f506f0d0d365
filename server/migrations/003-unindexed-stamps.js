const NO_SUCH_COLLECTION_OR_INDEX = [26, 27];
const INDEXES = { rosterLogs: 'resortId_1_stamp_1', users: '_id_1_stamp_1' };

/** An index keeps each replaced stamp for minutes, and every search has to walk past them. */
export async function up(db) {
  for (const [collection, index] of Object.entries(INDEXES)) {
    await db
      .collection(collection)
      .dropIndex(index)
      .catch((error) => {
        if (!NO_SUCH_COLLECTION_OR_INDEX.includes(error.code)) throw error;
      });
  }
}
