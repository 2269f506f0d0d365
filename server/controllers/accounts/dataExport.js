import { photoView } from '../shared/riderViews.js';
import { throttle } from '../shared/throttles.js';

export async function exportData(world, me) {
  await throttle(world, `export:${me._id}`, world.rates.exports);
  const { profile, photos, ...records } = await world.db.personalData.of(me);
  const urlOf = ({ _id }) => new URL(photoView(_id).url, world.settings.publicUrl);
  return {
    exportedAt: world.clock.now(),
    profile: profile[0],
    photos: photos.map(urlOf),
    ...records,
  };
}
