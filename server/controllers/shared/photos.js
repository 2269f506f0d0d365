import { LRUCache } from 'lru-cache';

import { LIFETIMES, LIMITS, Refusal } from '../../../rules/index.js';
import { renderPhoto } from '../../services/photoFiles.js';
import { createOnce } from './creation.js';
import { photoView, shownPhotoIds } from './riderViews.js';
import { loadRiders } from './visibility.js';

export async function removeDiscardedPhotos({ db, clock, photoFiles }) {
  const ids = await db.photos.dueIds(clock.now());
  await photoFiles.remove(ids);
  await db.photos.remove(ids);
}

/** Removes the uploads that are not on the account's profile, but for the newest few. */
async function keepNewestUploads(world, authId, count) {
  const surplus = (await world.db.photos.looseIdsOf(authId)).slice(count);
  if (surplus.length === 0) return;
  await world.db.photos.discardLoose(surplus, world.clock.now());
  await removeDiscardedPhotos(world);
}

export const discardUploads = (world, { authId }) => keepNewestUploads(world, authId, 0);

export function uploadPhoto(world, { authId }, { photo, clientId }) {
  const { db, clock } = world;

  async function store(clientKey) {
    const rendered = await renderPhoto(photo);
    // The record comes first, so that the files of an upload that breaks off are swept as well.
    // Its key comes last, so that a retry never gets a photo without files.
    const discardAt = new Date(+clock.now() + LIFETIMES.loosePhoto);
    const record = await db.photos.add({ authId, discardAt });
    await world.photoFiles.write(record._id, rendered);
    if (clientKey) await db.photos.setClientKey(record._id, clientKey);
    await keepNewestUploads(world, authId, LIMITS.loosePhotos);
    return record;
  }

  return world.locks.acquire(`photos:${authId}`, async () => {
    const { isNew, record } = await createOnce(db.photos, authId, clientId, store);
    return { isNew, answer: photoView(record._id) };
  });
}

/** The `bytes` and `ownerId` of small profile photos. Neither ever changes. */
export const createSmallPhotoCache = () =>
  new LRUCache({
    maxSize: 64 * 2 ** 20,
    maxEntrySize: 2 ** 18,
    sizeCalculation: ({ bytes }) => bytes.length,
  });

function requireShown(owner, id) {
  if (owner?.status !== 'active' || !shownPhotoIds(owner).includes(id))
    throw new Refusal('not_found');
}

/** The owner is checked on every call, so a photo is gone at once when it is hidden or deleted. */
export async function readPhoto(world, _visitor, { id, size }) {
  const { db, clock, photoFiles, smallPhotos } = world;
  const held = size === 'small' && smallPhotos.get(id);
  if (held) {
    requireShown((await loadRiders(world, [held.ownerId])).get(held.ownerId), id);
    return held.bytes;
  }

  const photo = await db.photos.kept(id, clock.now());
  if (!photo) throw new Refusal('not_found');
  if (photo.discardAt) return photoFiles.read(id, size);

  const owner = await db.riders.ofAccount(photo.authId);
  requireShown(owner, id);
  const bytes = await photoFiles.read(id, size);
  if (size === 'small') smallPhotos.set(id, { bytes, ownerId: owner._id });
  return bytes;
}

/** Puts these uploads on the account's profile, and marks the photos they replace for removal. */
export async function keepOnlyPhotos({ db, clock }, authId, photoIds) {
  const keptIds = await db.photos.keptIdsAmong(authId, photoIds, clock.now());
  const missingPhotoIds = photoIds.filter((id) => !keptIds.includes(id));
  if (missingPhotoIds.length > 0) {
    const message = 'A photo waited too long and is no longer there. Add it again.';
    throw new Refusal('invalid', { message, fields: { photoIds: message }, missingPhotoIds });
  }
  await db.photos.putOnProfile(authId, photoIds, clock.now());
}
