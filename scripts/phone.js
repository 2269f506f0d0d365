import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { installIfStale } from './lib/install.js';
import { announce, endWithNpm, expo, ROOT } from './lib/run.js';

const lanAddress = () =>
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;

const { values } = parseArgs({
  options: {
    address: { type: 'string', default: lanAddress() },
    port: { type: 'string', default: '4000' },
    data: { type: 'string' },
  },
});
const { address, port, data } = values;

if (!address) {
  console.error("This computer is on no network. Join the phone's Wi-Fi, or give --address.");
  process.exit(1);
}

endWithNpm();
installIfStale();

const serverUrl = `http://${address}:${port}`;
announce(`Starting the server at ${serverUrl}. Sign-in codes are printed here.`);

const serverArgs = ['local', '--lan', '--port', port, ...(data ? ['--data', data] : [])];
const env = { EXPO_PUBLIC_API_URL: serverUrl, REACT_NATIVE_PACKAGER_HOSTNAME: address };
const children = [
  spawn(process.execPath, ['server/cli.js', ...serverArgs], {
    cwd: ROOT,
    stdio: ['ignore', 'inherit', 'inherit'],
  }),
  spawn(...expo(['start'], { stdio: 'inherit', env })),
];

const stopBoth = () => children.forEach((child) => child.kill());
process.on('SIGINT', stopBoth).on('SIGTERM', stopBoth);

const [status] = await Promise.race(children.map((child) => once(child, 'exit')));
stopBoth();
process.exitCode = status ?? 0;
