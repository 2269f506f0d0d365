import { fork } from 'node:child_process';
import { once } from 'node:events';

/**
 * Runs a script that reports `{ port }` when it listens and answers each later message.
 * It ends with this process at the latest.
 */
export async function forkServer(script, options) {
  const child = fork(script, [JSON.stringify(options)], { execArgv: ['--expose-gc'] });
  const exited = once(child, 'exit');
  const died = exited.then(() => [{}]);
  const [{ port }] = await Promise.race([once(child, 'message'), died]);
  if (!port) throw new Error(`${script} did not start`);

  return {
    port,
    url: `http://127.0.0.1:${port}`,
    pid: child.pid,
    async ask(message) {
      child.send(message);
      return (await once(child, 'message'))[0];
    },
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}

/** The other end of `forkServer`. */
export function serveParent(port, answer) {
  process.on('disconnect', () => process.exit());
  process.on('message', async (message) => process.send(await answer(message)));
  process.send({ port });
}

/** The real server in a process of its own, with the rates against spam out of reach. */
export const startUnthrottled = (options) =>
  forkServer(new URL('./unthrottledServer.js', import.meta.url), options);
