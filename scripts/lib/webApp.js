import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';

import { filesIn } from './files.js';
import { announce, expo, MOBILE, ROOT, run } from './run.js';

export const DIST = path.join(MOBILE, 'dist');
const STAMP = path.join(DIST, '.sources');

const NOT_SOURCES = /^(\..*|android|dist|generated|ios|node_modules|tests)$/;
const COMPRESSIBLE = /\.(css|html|ico|js|json|svg)$/;

function hashOfSources() {
  const sources = [MOBILE, path.join(ROOT, 'rules'), import.meta.dirname].flatMap((dir) =>
    filesIn(dir, NOT_SOURCES),
  );
  const hash = createHash('sha256');
  for (const file of [path.join(ROOT, 'package-lock.json'), ...sources.sort()]) {
    hash.update(path.relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

function compress(file) {
  const bytes = readFileSync(file);
  writeFileSync(`${file}.br`, brotliCompressSync(bytes));
  writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
}

export const compressBuild = (folder) =>
  filesIn(folder)
    .filter((file) => COMPRESSIBLE.test(file))
    .forEach(compress);

export async function buildWebIfStale() {
  const sources = hashOfSources();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sources) return;

  announce('Building the web app (a minute or two the first time)');
  // This module needs packages that a fresh clone has only just been given.
  const { writeServiceWorker, writeWebAssets } = await import('./webAssets.js');
  await writeWebAssets();
  // Progress goes to stderr, since `npm pack` prints the tarball's name on stdout for scripts.
  run(...expo(['export', '--platform', 'web'], { stdio: ['ignore', 2, 2] }));
  await writeServiceWorker(DIST);
  compressBuild(DIST);
  writeFileSync(STAMP, sources);
}
