import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';

import { removeFolder, scratchFolder } from './support/testServer.js';
import { runCommand } from './support/command.js';

const home = await scratchFolder();
const programs = join(home, 'bin');
after(() => removeFolder(home));

/** Starts `local` with only a stand-in micromamba, which writes mongod and then does `ending`. */
async function startWithInstaller(ending) {
  const script = `#!/bin/sh\n/bin/mkdir -p "$4/bin"; : > "$4/bin/mongod"; echo "$@" > "$HOME/asked"; ${ending}`;
  await mkdir(programs, { recursive: true });
  await writeFile(join(programs, 'micromamba'), script, { mode: 0o755 });
  return runCommand(['local'], { PATH: programs, HOME: home, XDG_CACHE_HOME: undefined });
}

test('an install of MongoDB that is cut short is made again at the next start', async () => {
  await startWithInstaller('kill -9 $PPID');
  assert.ok(existsSync(join(home, 'asked')));

  const { status, output } = await startWithInstaller('echo No network >&2; exit 1');
  assert.equal(status, 1);
  assert.match(output, /Installing MongoDB[^]*No network\nTry again, or put mongod on PATH/);
});
