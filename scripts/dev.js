import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { parseArgs } from 'node:util';

import { installIfStale } from './lib/install.js';
import { announce, endWithNpm, expo, ROOT } from './lib/run.js';

const { values } = parseArgs({
  options: { port: { type: 'string', default: '4000' }, data: { type: 'string' } },
});

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return String(port);
}

endWithNpm();
installIfStale();
// These modules need packages that a fresh clone has only just been given.
const { createDevProxy } = await import('./lib/devProxy.js');
await (await import('./lib/webAssets.js')).writeWebAssets();

const [serverPort, metroPort] = await Promise.all([freePort(), freePort()]);
await once(createDevProxy({ serverPort, metroPort }).listen(values.port, '127.0.0.1'), 'listening');
announce('Starting the bundler and the server. Both follow your saves.');

const serverArgs = ['local', '--port', serverPort, ...(values.data ? ['--data', values.data] : [])];
const server = spawn(
  process.execPath,
  ['--watch', '--watch-preserve-output', 'server/cli.js', ...serverArgs],
  { cwd: ROOT, stdio: ['ignore', 'pipe', 'inherit'] },
);
server.stdout.on('data', (text) =>
  process.stdout.write(String(text).replaceAll(`:${serverPort}`, `:${values.port}`)),
);
const metro = spawn(
  ...expo(['start', '--localhost', '--port', metroPort], {
    stdio: ['ignore', 'ignore', 'inherit'],
    // With CI set, Metro watches nothing.
    env: { CI: '0' },
  }),
);

const children = [server, metro];
const exits = children.map((child) => once(child, 'exit'));
const stopBoth = () => children.forEach((child) => child.kill());
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopBoth);

const [status] = await Promise.race(exits);
stopBoth();
await Promise.all(exits);
process.exit(status ?? 0);
