const ONE_FIXED_RIDER = { live: false, riderIds: { $exists: false } };

async function gather(pins, { _id: { lat, lng }, ids }, session) {
  const { deletedCount } = await pins.deleteMany({ _id: { $in: ids }, live: false }, { session });
  // Another process that started at the same time has done this spot.
  if (deletedCount === 0) return;
  await pins.updateOne(
    { _id: `spot:${lat}:${lng}` },
    {
      $set: { lat, lng, point: [lng, lat], live: false },
      $push: { riderIds: { $each: ids, $sort: 1 } },
    },
    { upsert: true, session },
  );
}

/** The riders of one fixed spot share a pin. */
export async function up(db) {
  const pins = db.collection('locations');
  const spots = await pins
    .aggregate([
      { $match: ONE_FIXED_RIDER },
      { $group: { _id: { lat: '$lat', lng: '$lng' }, ids: { $push: '$_id' } } },
    ])
    .toArray();
  await db.client.withSession(async (session) => {
    for (const spot of spots) await session.withTransaction(() => gather(pins, spot, session));
  });
}
