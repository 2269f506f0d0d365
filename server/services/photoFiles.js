import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

import AsyncLock from 'async-lock';
import { mongo } from 'mongoose';
import sharp from 'sharp';

import { LIMITS, Refusal } from '../../rules/index.js';
import { TOO_BUSY } from './admission.js';

const SIZES = {
  large: { width: 1440, height: 1440, fit: 'inside', withoutEnlargement: true },
  small: { width: 320, height: 320, fit: 'inside', withoutEnlargement: true },
};
const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];

// No picture is read twice, so a cache would only hold on to memory.
sharp.cache(false);

const unreadable = () =>
  Refusal.ofField('photo', 'That photo cannot be read. Use a JPEG, PNG or WebP picture.');

/** Every size as an upright JPEG without metadata, which may hold where the photo was taken. */
async function render(bytes) {
  const refuse = () => Promise.reject(unreadable());
  if (bytes.length === 0) throw unreadable();
  const image = sharp(bytes, { autoOrient: true, limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(refuse);
  if (!PHOTO_FORMATS.includes(format)) throw unreadable();
  if (width * height > LIMITS.photoPixels) {
    const message = `A photo can have at most ${LIMITS.photoPixels / 1e6} megapixels.`;
    throw Refusal.ofField('photo', message, 'too_large');
  }

  const large = await image
    .resize(SIZES.large)
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(refuse);
  return { large, small: await sharp(large).resize(SIZES.small).jpeg().toBuffer() };
}

const LONGEST_QUEUE = 6 * LIMITS.photoBytes;
const decoder = new AsyncLock({ maxPending: Infinity });
let queuedBytes = 0;

/** One picture at a time, since decoding a large one takes hundreds of megabytes. */
export async function renderPhoto(bytes) {
  if (queuedBytes > LONGEST_QUEUE) throw TOO_BUSY;
  queuedBytes += bytes.length;
  return decoder
    .acquire('picture', () => render(bytes))
    .finally(() => (queuedBytes -= bytes.length));
}

export function createPhotoFiles(connection) {
  const bucket = new mongo.GridFSBucket(connection.db, { bucketName: 'photoFiles' });
  const fileId = (photoId, size) => `${photoId}.${size}`;

  return {
    async write(photoId, rendered) {
      for (const [size, bytes] of Object.entries(rendered)) {
        const id = fileId(photoId, size);
        await pipeline(Readable.from(bytes), bucket.openUploadStreamWithId(id, id));
      }
    },

    read: (photoId, size) => buffer(bucket.openDownloadStream(fileId(photoId, size))),

    /** Also removes the chunks of an upload that broke off, which `bucket.delete` objects to. */
    async remove(photoIds) {
      const ids = photoIds.flatMap((id) => Object.keys(SIZES).map((size) => fileId(id, size)));
      await connection.db.collection('photoFiles.files').deleteMany({ _id: { $in: ids } });
      await connection.db.collection('photoFiles.chunks').deleteMany({ files_id: { $in: ids } });
    },
  };
}
