import { MINUTE } from '@ski-buddy/rules';

import { photoFileOf } from '../services/photoFile';
import { Failure } from './failure';
import { http } from './http';
import { defineOutbox } from './outbox';

const UPLOAD_TIMEOUT = 2 * MINUTE;
const UNREADABLE = 'That picture could not be read. Choose another, such as a JPEG or a PNG.';

/** Shrinks and uploads an image from the picker. Resolves to `{ id, url }`. */
export async function uploadPhoto(asset) {
  const file = await photoFileOf(asset).catch(() => {
    throw new Failure({ code: 'invalid', message: UNREADABLE });
  });
  const form = new FormData();
  form.append('photo', file);
  return http.postForm('/photos', form, { timeout: UPLOAD_TIMEOUT });
}

const discardOutbox = defineOutbox('discard-uploads', {
  laneOf: () => 'me',
  send: () => http.delete('/photos'),
});

/** Has the server erase my uploads that are not on a profile, as soon as it can be reached. */
export const discardUploads = () => discardOutbox.add({});
