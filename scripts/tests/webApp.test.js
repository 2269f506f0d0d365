import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { before, test } from 'node:test';

import { MOBILE, NPM_OPTIONS } from '../lib/run.js';
import { buildWebIfStale, DIST, filesIn } from '../lib/webApp.js';

const MEGABYTE = 1_000_000;

const built = (ending) => filesIn(DIST).filter((file) => file.endsWith(ending));

before(buildWebIfStale);

test('the JavaScript is at most 1 MB compressed', () => {
  const bytes = built('.js.br').reduce((sum, file) => sum + statSync(file).size, 0);
  assert.ok(bytes > 0 && bytes <= MEGABYTE, `It is ${bytes} bytes.`);
});

test('every font that is shipped is one that the app loads', () => {
  const loaded = readFileSync(path.join(MOBILE, 'src/theme/fonts.js'), 'utf8');
  const shipped = built('.ttf').map((file) => path.basename(file).split('.')[0]);
  assert.ok(shipped.length > 0);
  for (const font of shipped) assert.ok(loaded.includes(font), `${font} is not used.`);
});

test("the package holds the server and the web app, and neither tests nor the app's source", () => {
  const pack = ['pack', '--dry-run', '--json', '--ignore-scripts'];
  const [{ files }] = JSON.parse(execFileSync('npm', pack, NPM_OPTIONS));
  const packed = files.map((file) => file.path);

  const needed = ['server/cli.js', 'server/moderator/index.html', 'mobile/dist/index.html'];
  for (const file of needed) assert.ok(packed.includes(file), `${file} is missing.`);
  assert.deepEqual(
    packed.filter((file) => /\/tests\/|^mobile\/(?!dist\/)/.test(file)),
    [],
  );
});
