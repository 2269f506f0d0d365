// A read is a `collection` with either a `pipeline`, or a `filter` and the `options` of a find.

export function readAlone({ collection, pipeline, filter, options }, session) {
  const cursor = pipeline
    ? collection.aggregate(pipeline, { session })
    : collection.find(filter, { session, ...options });
  return cursor.toArray();
}

function stagesOf({ filter, options: { sort, limit, projection } = {} }) {
  const stages = { $match: filter, $sort: sort, $limit: limit, $project: projection };
  return Object.entries(stages).flatMap(([stage, given]) => (given ? { [stage]: given } : []));
}

async function readJointly(reads, session) {
  const lookups = reads.map((read, n) => ({
    $lookup: {
      from: read.collection.collectionName,
      pipeline: read.pipeline ?? stagesOf(read),
      as: `read${n}`,
    },
  }));
  const pipeline = [
    { $documents: [{}] },
    ...lookups,
    // A document for each read, so that they do not share one limit on size.
    { $project: { rows: reads.map((_, n) => `$read${n}`) } },
    { $unwind: '$rows' },
  ];
  const found = await reads[0].collection.db
    .aggregate(pipeline, { session, batchSize: reads.length + 1 })
    .toArray();
  return found.map(({ rows }) => rows);
}

/** The rows of each read, from one query. */
export const readAll = async (reads, session) =>
  reads.length > 1 ? readJointly(reads, session) : [await readAlone(reads[0], session)];
