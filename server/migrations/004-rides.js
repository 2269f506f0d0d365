import { instantIn, shiftDay, todayIn } from '../../rules/index.js';
import { zoneNamed, zoneOf } from '../services/zones.js';

async function readEvenings(db) {
  const resorts = await db.collection('resorts').find().toArray();
  const zones = new Map(resorts.map((resort) => [resort._id, zoneOf(resort)]));
  // The bundled resorts are written only after the migrations.
  const zoneAt = (resortId) => zones.get(resortId) ?? zoneNamed('UTC');
  return ({ resortId, startsAt, date = todayIn(zoneAt(resortId), startsAt) }) =>
    instantIn(zoneAt(resortId), { date: shiftDay(date, -1), time: '18:00' });
}

/** Each chat's one plan becomes a ride of its own. Rides and events get the time of their reminder. */
export async function up(db) {
  const [chats, rides, events] = ['chats', 'rides', 'events'].map((name) => db.collection(name));
  const eveningBefore = await readEvenings(db);

  for await (const { _id, memberIds, plan, frozenBy } of chats.find({
    plan: { $type: 'object' },
  })) {
    const ride = { ...plan, chatId: _id, memberIds, wearing: {}, sequence: 0 };
    const remindAt = frozenBy.length > 0 ? null : eveningBefore(plan);
    await rides.updateOne({ _id }, { $setOnInsert: { ...ride, remindAt } }, { upsert: true });
  }
  await chats.updateMany(
    { plan: { $exists: true } },
    { $unset: { plan: 1 }, $set: { mailedSeq: {} } },
  );

  for await (const event of events.find({
    state: { $in: ['open', 'full'] },
    remindAt: { $exists: false },
  })) {
    await events.updateOne({ _id: event._id }, { $set: { remindAt: eveningBefore(event) } });
  }

  // These were only filtered out as they were read, and a block now removes them.
  for await (const { _id, hiddenIds } of db
    .collection('users')
    .find({ 'hiddenIds.0': { $exists: true } })) {
    await db.collection('notices').deleteMany({ riderId: _id, aboutId: { $in: hiddenIds } });
  }
}
