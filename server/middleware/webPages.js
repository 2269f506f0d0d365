import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';

import express from 'express';
import expressStaticGzip from 'express-static-gzip';

const WEB_APP = join(import.meta.dirname, '../../mobile/dist');
const MODERATOR_PAGE = join(import.meta.dirname, '../moderator');
const HAS_CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

const setHeaders = (response, path) =>
  response.set(
    'Cache-Control',
    HAS_CONTENT_HASH.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
  );

/** Any path of the app that is not a file is one of its screens. */
function screensToIndex(request, _response, next) {
  if (!extname(request.path)) request.url = '/index.html';
  next();
}

export function mountWebPages(app) {
  app.get('/', (_request, response) => response.redirect('/app/'));
  app.use('/moderator', express.static(MODERATOR_PAGE, { setHeaders }));
  if (!existsSync(WEB_APP)) return;

  const options = { enableBrotli: true, orderPreference: ['br'], serveStatic: { setHeaders } };
  app.use('/app', screensToIndex, expressStaticGzip(WEB_APP, options));
}
