import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { riderFactory } from './riders.js';

const CLI = join(import.meta.dirname, '../../cli.js');
const ANNOUNCED_PORT = /running at http:\/\/[^:]+:(\d+)\/[^]*Data: .*\n|"port":(\d+)/;
// A developer's own settings, MONGODB_URI above all, must never reach a test.
const INHERITED = ['PATH', 'HOME', 'TMPDIR', 'XDG_CACHE_HOME'];

/** Runs `ski-buddy` as a child process, which is ended with the test process at the latest. */
export function spawnCommand(args, environment) {
  const inherited = Object.entries(process.env).filter(([name]) => INHERITED.includes(name));
  const child = spawn(process.execPath, [CLI, ...args], {
    env: { ...Object.fromEntries(inherited), ...environment },
  });
  const killNow = () => child.kill('SIGKILL');
  process.once('exit', killNow);

  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  const ended = once(child, 'close').then(([status]) => {
    process.off('exit', killNow);
    return { status, output };
  });

  function signal(name) {
    child.kill(name);
    return ended;
  }

  return {
    child,
    output: () => output,
    /** Resolves to `{ status, output }`, as do `stop` and `kill`. */
    ended,
    stop: () => signal('SIGTERM'),
    kill: () => signal('SIGKILL'),
  };
}

/** Runs a command that ends by itself, and gives its `{ status, output }`. */
export const runCommand = (args, environment) => spawnCommand(args, environment).ended;

/**
 * Runs `ski-buddy local`, or with an `inbox` `ski-buddy serve`, until it listens. It keeps its data
 * in `dataDir` or at `uri`. To restart it where clients will find it again, pass its `port`.
 */
export async function startCommand({ dataDir, uri, inbox, port = 0, samples, flags = [], env }) {
  const mode = inbox ? ['serve'] : ['local', ...(samples ? [] : ['--no-samples'])];
  const command = spawnCommand(
    [...mode, '--port', port, ...(dataDir ? ['--data', dataDir] : []), ...flags],
    { ...inbox?.environment, MONGODB_URI: uri, ...env },
  );

  const listeningOn = await new Promise((resolve, reject) => {
    command.child.stdout.on('data', function lookForPort() {
      const [, local, serve] = command.output().match(ANNOUNCED_PORT) ?? [];
      if (!local && !serve) return;
      this.off('data', lookForPort);
      resolve(Number(local ?? serve));
    });
    command.ended.then(({ output }) => reject(new Error(`The server did not start: ${output}`)));
  });

  const url = `http://127.0.0.1:${listeningOn}`;
  return { ...command, port: listeningOn, url, ...riderFactory(url, inbox?.codeFor) };
}
