import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { before, test } from 'node:test';

import { filesIn } from '../lib/files.js';
import { NPM_OPTIONS } from '../lib/run.js';
import { buildWebIfStale, DIST } from '../lib/webApp.js';

const MEGABYTE = 1_000_000;

const built = (ending) => filesIn(DIST).filter((file) => file.endsWith(ending));

before(buildWebIfStale);

test('the JavaScript is at most 1 MB compressed', () => {
  const bytes = built('.js.br').reduce((sum, file) => sum + statSync(file).size, 0);
  assert.ok(bytes > 0 && bytes <= MEGABYTE, `It is ${bytes} bytes.`);
});

test('fonts are shipped only as subsets, 100 KB in all', () => {
  const bytes = built('.woff2').reduce((sum, file) => sum + statSync(file).size, 0);
  assert.ok(bytes > 0 && bytes <= MEGABYTE / 10, `They are ${bytes} bytes.`);
  assert.deepEqual(built('.ttf'), []);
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
