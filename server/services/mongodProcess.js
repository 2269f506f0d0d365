import { spawn } from 'node:child_process';
import { once } from 'node:events';

// The shell becomes mongod, and leaves a watcher that ends it when standard input closes. That
// happens however this process dies, kill -9 included.
const EXIT_WITH_PARENT = 'exec 3<&0; (read _ <&3; kill $$) & exec "$@"';

/** Runs a member of the replica set `rs0`, which never outlives this process. */
export function spawnMongod(binary, { dbPath, logPath, args }) {
  const child = spawn(
    'sh',
    ['-c', EXIT_WITH_PARENT, 'sh', binary, '--dbpath', dbPath, '--logpath', logPath]
      .concat('--logappend', '--quiet', '--nounixsocket', '--replSet', 'rs0', args)
      .concat('--setParameter', 'shutdownTimeoutMillisForSignaledShutdown=0'),
    // Detached, so that Ctrl-C reaches the server first and it can finish its writes.
    { stdio: ['pipe', 'ignore', 'ignore'], detached: true },
  );
  const exited = once(child, 'exit');

  return {
    pid: child.pid,
    exited,
    hasExited: () => child.exitCode !== null || child.signalCode !== null,
    async stop() {
      child.stdin.end();
      await exited;
    },
  };
}
