import { z } from 'zod';

import { repeatable } from '../../rules/index.js';
import { discardUploads, readPhoto, uploadPhoto } from '../controllers/shared/photos.js';
import { photoUpload } from '../middleware/photoUpload.js';
import { photo } from './answers.js';

const file = z
  .instanceof(Buffer, { error: 'Send a picture, in the form field "photo".' })
  .meta({ type: 'string', format: 'binary' });

const sendJpeg = (response, bytes) =>
  response
    .type('jpeg')
    .set('Cache-Control', 'private, max-age=86400')
    .set('Cross-Origin-Resource-Policy', 'cross-origin')
    .send(bytes);

export const photoRoutes = {
  'POST /photos': {
    summary: 'Upload a photo',
    access: 'account',
    readBody: photoUpload,
    bodyType: 'multipart/form-data',
    input: z.object({ photo: file, ...repeatable }),
    answer: photo,
    creates: true,
    run: uploadPhoto,
  },
  'DELETE /photos': {
    summary: 'Discard my uploads that are not on my profile',
    access: 'account',
    run: discardUploads,
  },
  'GET /photos/:id': {
    summary: 'A photo, as JPEG',
    access: 'public',
    input: z.object({ size: z.enum(['large', 'small']).default('large') }),
    send: sendJpeg,
    run: readPhoto,
  },
};
