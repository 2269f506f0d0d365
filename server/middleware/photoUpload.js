import multer from 'multer';

import { LIMITS, Refusal } from '../../rules/index.js';

const readForm = multer({
  limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 4, fieldSize: 1024 },
}).single('photo');

/** Reads a multipart form into `request.body`, with the file's bytes as `photo`. */
export function photoUpload(request, response, next) {
  readForm(request, response, (error) => {
    if (error?.code === 'LIMIT_FILE_SIZE') return next(error);
    if (error)
      return next(Refusal.ofField('photo', 'Send one picture, in the form field "photo".'));
    request.body = { ...request.body, photo: request.file?.buffer };
    next();
  });
}
