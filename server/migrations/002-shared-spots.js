const ONE_RIDER = { riderIds: { $exists: false } };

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

/** Every pin lists its riders, and the riders of one fixed spot share a pin. */
export async function up(db) {
  const pins = db.collection('locations');
  await pins.updateMany({ ...ONE_RIDER, live: true }, [{ $set: { riderIds: ['$_id'] } }]);

  const spots = await pins
    .aggregate([
      { $match: ONE_RIDER },
      { $group: { _id: { lat: '$lat', lng: '$lng' }, ids: { $push: '$_id' } } },
    ])
    .toArray();
  await db.client.withSession(async (session) => {
    for (const spot of spots) await session.withTransaction(() => gather(pins, spot, session));
  });
}
