import { LIFETIMES, LIMITS, Refusal } from '../../rules/index.js';
import { createOnce, insertRecord } from '../models/creation.js';
import { renderPhoto } from '../services/photoFiles.js';
import { photoView, shownPhotoIds } from './riderViews.js';

export function uploadPhoto(world, { authId }, { photo, clientId }) {
  const { db, clock } = world;

  async function store(clientKey) {
    const loose = await db.Photo.countDocuments({ authId, discardAt: { $gt: clock.now() } });
    if (loose >= LIMITS.loosePhotos) {
      const message = `You have ${LIMITS.loosePhotos} uploads that are not on your profile. Use those, or try again tomorrow.`;
      throw Refusal.ofField('photo', message);
    }
    const rendered = await renderPhoto(photo);
    // The record comes first, so that the files of an upload that breaks off are swept as well.
    const record = await insertRecord(db.Photo, { authId, discardAt: clock.now() });
    await world.photoFiles.write(record._id, rendered);
    const discardAt = new Date(+clock.now() + LIFETIMES.loosePhoto);
    await db.Photo.updateOne({ _id: record._id }, { discardAt, clientKey });
    return record;
  }

  return world.queues.acquire(`photos:${authId}`, async () => {
    const { isNew, record } = await createOnce(db.Photo, authId, clientId, store);
    return { isNew, answer: photoView(record._id) };
  });
}

const stillKept = (now) => ({ $or: [{ discardAt: null }, { discardAt: { $gt: now } }] });

export async function readPhoto({ db, clock, photoFiles }, _visitor, { id, size }) {
  const photo = await db.Photo.findOne({ _id: id, ...stillKept(clock.now()) });
  if (!photo) throw new Refusal('not_found');

  if (!photo.discardAt) {
    const owner = await db.User.findOne({ authId: photo.authId }, 'status photoIds hiddenPhotoIds');
    if (owner?.status !== 'active' || !shownPhotoIds(owner).includes(id)) {
      throw new Refusal('not_found');
    }
  }
  return photoFiles.read(id, size);
}

/** Puts these uploads on the account's profile, and marks the photos they replace for removal. */
export async function keepOnlyPhotos({ db, clock }, authId, photoIds) {
  const now = clock.now();
  const chosen = { _id: { $in: photoIds }, authId, ...stillKept(now) };
  const { matchedCount } = await db.Photo.updateMany(chosen, { discardAt: null });
  if (matchedCount < photoIds.length) {
    throw Refusal.ofField('photoIds', 'One of those photos is no longer there. Add it again.');
  }
  await db.Photo.updateMany(
    { _id: { $nin: photoIds }, authId, discardAt: null },
    { discardAt: now },
  );
}

export async function removePhotos({ db, photoFiles }, filter) {
  const photoIds = await db.Photo.distinct('_id', filter);
  await photoFiles.remove(photoIds);
  await db.Photo.deleteMany({ _id: { $in: photoIds } });
}

export const removeDiscardedPhotos = (world) =>
  removePhotos(world, { discardAt: { $lte: world.clock.now() } });
