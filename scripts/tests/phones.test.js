import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, statSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';

import { expo, MOBILE, ROOT } from '../lib/run.js';

const HERMES_MAGIC = 'c61fbc03c103191f';

const scratch = mkdtempSync(path.join(tmpdir(), 'ski-buddy-phones-'));
after(() => rmSync(scratch, { recursive: true }));

const read = (...parts) => readFileSync(path.join(scratch, ...parts), 'utf8');
const matchesOf = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]).sort();

function runExpo(args, options) {
  const { status, stdout, stderr } = spawnSync(...expo(args, { encoding: 'utf8', ...options }));
  assert.equal(status, 0, stdout + stderr);
}

const lacksCompiler = process.platform === 'linux' && process.arch !== 'x64';
const skip = lacksCompiler && 'On Linux the Hermes compiler is built for x64 only.';

test(
  'the iOS and Android bundles compile to Hermes bytecode, and each export is under 12 MB',
  { skip },
  () => {
    const output = path.join(scratch, 'export');
    runExpo(['export', '--platform', 'ios', '--platform', 'android', '--output-dir', output]);

    const { ios, android } = JSON.parse(read('export/metadata.json')).fileMetadata;
    for (const { bundle, assets } of [ios, android]) {
      const files = [bundle, ...assets.map((asset) => asset.path)];
      const bytes = files.reduce((sum, file) => sum + statSync(path.join(output, file)).size, 0);
      assert.ok(bytes < 12_000_000, `It is ${bytes} bytes.`);
      assert.equal(readFileSync(path.join(output, bundle)).toString('hex', 0, 8), HERMES_MAGIC);
    }
  },
);

test('the native projects ask only for the permissions in use, each with a reason', () => {
  const project = path.join(scratch, 'project');
  for (const part of ['app.config.js', 'package.json', 'assets', 'src/theme']) {
    cpSync(path.join(MOBILE, part), path.join(project, part), { recursive: true });
  }
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(scratch, 'node_modules'), 'junction');
  runExpo(['prebuild', '--no-install'], { cwd: project });

  const plist = read('project/ios/SkiBuddy/Info.plist');
  assert.deepEqual(matchesOf(plist, /<key>NS(\w+)UsageDescription</g), [
    'LocationWhenInUse',
    'PhotoLibrary',
  ]);
  for (const reason of matchesOf(plist, /UsageDescription<\/key>\s*<string>([^<]*)/g)) {
    assert.match(reason, /^Ski Buddy uses /);
  }

  const manifest = read('project/android/app/src/main/AndroidManifest.xml');
  const kept = /<uses-permission android:name="android.permission.(\w+)"(?![^>]*"remove")/g;
  assert.deepEqual(matchesOf(manifest, kept), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
  ]);
});
