import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { stripVTControlCharacters } from 'node:util';

import { installIfStale } from './lib/install.js';
import { announce, NPM_OPTIONS } from './lib/run.js';
import { buildWebIfStale } from './lib/webApp.js';

// Each step is an npm script, with the lines in which its runner states its totals.
const NODE_TOTALS = { passed: /^ℹ pass (\d+)/m, failed: /^ℹ fail (\d+)/m };
const STEPS = {
  lint: {},
  'test:server': NODE_TOTALS,
  'test:app': { passed: /^Tests:.* (\d+) passed/m, failed: /^Tests:.* (\d+) failed/m },
  'test:builds': NODE_TOTALS,
  'test:browser': { passed: /^ {2}(\d+) passed/m, failed: /^ {2}(\d+) failed/m },
};

async function runStep(script, totals) {
  announce(`npm run ${script}`);
  const startedAt = performance.now();
  const child = spawn('npm', ['run', '--silent', script], NPM_OPTIONS);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => {
      output += text;
      process.stdout.write(text);
    });
  }
  const [status] = await once(child, 'close');

  const count = (line) => Number((line && stripVTControlCharacters(output).match(line)?.[1]) ?? 0);
  // A step that fails outside any test, as lint does, counts as one failure.
  const failed = status === 0 ? 0 : Math.max(count(totals.failed), 1);
  const seconds = Math.round((performance.now() - startedAt) / 1000);
  return { script, passed: count(totals.passed), failed, seconds };
}

installIfStale();
await buildWebIfStale();
// This module needs packages that a fresh clone has only just been given.
const { installChromiumIfMissing } = await import('./lib/chromium.js');
installChromiumIfMissing();

const results = [];
for (const [script, totals] of Object.entries(STEPS)) results.push(await runStep(script, totals));

const total = (outcome) => results.reduce((sum, result) => sum + result[outcome], 0);
console.log();
for (const { script, failed, seconds } of results) {
  console.log(`${failed ? '✖' : '✔'} ${script}, ${seconds} s`);
}
console.log(`${total('passed')} passed, ${total('failed')} failed`);
process.exitCode = total('failed') ? 1 : 0;
