import { spawn } from 'node:child_process';
import { once } from 'node:events';

// The shell becomes mongod, and leaves a watcher that ends it when standard input closes. That
// happens however this process dies, kill -9 included.
const EXIT_WITH_PARENT = 'exec 3<&0; (read _ <&3; kill $$) & exec "$@"';

const OPTIONS = [
  ['--replSet', 'rs0'],
  ['--logappend', '--quiet', '--nounixsocket'],
  // A slow operation is logged with its values, such as a message's text.
  ['--slowOpSampleRate', '0'],
  // In megabytes. The oplog keeps what riders have deleted, and by default takes 5% of the disk.
  ['--oplogSize', '256'],
  ['--setParameter', 'shutdownTimeoutMillisForSignaledShutdown=0'],
].flat();

/** Runs a member of the replica set `rs0`, which never outlives this process. */
export function spawnMongod(binary, { dbPath, logPath, args }) {
  const command = [binary, '--dbpath', dbPath, '--logpath', logPath, ...OPTIONS, ...args];
  // Detached, so that Ctrl-C reaches the server first and it can finish its writes.
  const child = spawn('sh', ['-c', EXIT_WITH_PARENT, 'sh', ...command], {
    stdio: ['pipe', 'ignore', 'ignore'],
    detached: true,
  });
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
