import { LIFETIMES, LIMITS, Refusal } from '../../rules/index.js';
import { createOnce, insertRecord } from '../models/creation.js';
import { renderPhoto } from '../services/photoFiles.js';
import { photoView, shownPhotoIds } from './riderViews.js';

const looseOf = (authId) => ({ authId, discardAt: { $ne: null } });

/** Removes uploads that are not on the profile. They fall due first, so none joins it meanwhile. */
async function discardLoose(world, authId, filter) {
  const due = { discardAt: new Date(0) };
  await world.db.Photo.updateMany({ ...looseOf(authId), ...filter }, due);
  await removePhotos(world, { authId, ...due });
}

async function keepNewestUploads(world, authId) {
  const surplus = await world.db.Photo.find(looseOf(authId), '_id')
    .sort({ discardAt: -1 })
    .skip(LIMITS.loosePhotos);
  if (surplus.length > 0)
    await discardLoose(world, authId, { _id: { $in: surplus.map(({ _id }) => _id) } });
}

export function uploadPhoto(world, { authId }, { photo, clientId }) {
  const { db, clock } = world;

  async function store(clientKey) {
    const rendered = await renderPhoto(photo);
    // The record comes first, so that the files of an upload that breaks off are swept as well.
    // Its key comes last, so that a retry never gets a photo without files.
    const discardAt = new Date(+clock.now() + LIFETIMES.loosePhoto);
    const record = await insertRecord(db.Photo, { authId, discardAt });
    await world.photoFiles.write(record._id, rendered);
    await db.Photo.updateOne({ _id: record._id }, { clientKey });
    await keepNewestUploads(world, authId);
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
    const keptIds = await db.Photo.distinct('_id', chosen);
    const message = 'A photo waited too long and is no longer there. Add it again.';
    throw new Refusal('invalid', {
      message,
      fields: { photoIds: message },
      missingPhotoIds: photoIds.filter((id) => !keptIds.includes(id)),
    });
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

export const discardUploads = (world, { authId }) => discardLoose(world, authId);

export const removeDiscardedPhotos = (world) =>
  removePhotos(world, { discardAt: { $lte: world.clock.now() } });
