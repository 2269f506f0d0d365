import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { chmod, mkdir } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { mongo } from 'mongoose';

import { findMongod } from './mongodBinary.js';
import { spawnMongod } from './mongodProcess.js';
import { StartupError } from './startupError.js';

const POLL_MS = 50;
const HANDOVER_MS = 8000;
const DATA_LOCKED_EXIT_CODE = 100;
// A socket's path is at most about 100 bytes, and mongod reads it as a list of hosts.
const USABLE_SOCKET_PATH = /^[\w./-]{1,100}$/;

function socketPathFor(dataDir) {
  const inside = resolve(dataDir, 'run', 'mongod.sock');
  if (USABLE_SOCKET_PATH.test(inside)) return inside;
  const name = createHash('sha256').update(inside).digest('hex').slice(0, 16);
  return join(tmpdir(), `ski-buddy-${name}`, 'mongod.sock');
}

/** Where the mongod of this data folder answers. */
export const embeddedUriFor = (dataDir) =>
  `mongodb://${encodeURIComponent(socketPathFor(dataDir))}/ski-buddy?directConnection=true`;

export async function isEmbeddedRunning(dataDir) {
  const socket = connect(socketPathFor(dataDir));
  try {
    return Boolean(await once(socket, 'connect'));
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Makes this mongod the only member of its replica set, wherever the folder was before. */
async function becomePrimary(dataDir) {
  const client = await mongo.MongoClient.connect(embeddedUriFor(dataDir));
  try {
    const admin = client.db('admin');
    const config = { _id: 'rs0', members: [{ _id: 0, host: socketPathFor(dataDir) }] };
    const stored = await client.db('local').collection('system.replset').findOne();
    const isPrimary = async () => (await admin.command({ hello: 1 })).isWritablePrimary;

    if (!stored) await admin.command({ replSetInitiate: config });
    else if (stored.members[0].host !== config.members[0].host) {
      while (!(await admin.command({ hello: 1 })).info?.includes('config')) await sleep(POLL_MS);
      await admin.command({ replSetReconfig: { ...config, version: 1 }, force: true });
    }
    while (!(await isPrimary())) await sleep(POLL_MS);
    return Number((await admin.command({ serverStatus: 1 })).pid);
  } finally {
    await client.close();
  }
}

async function launch(binary, dataDir) {
  const mongod = spawnMongod(binary, {
    dbPath: join(dataDir, 'db'),
    logPath: join(dataDir, 'mongod.log'),
    args: ['--bind_ip', socketPathFor(dataDir)],
  });
  while (!mongod.hasExited()) {
    if (await isEmbeddedRunning(dataDir)) {
      const answeringPid = await Promise.race([becomePrimary(dataDir), mongod.exited]);
      if (answeringPid === mongod.pid) return mongod;
    }
    await sleep(POLL_MS);
  }
  const [exitCode] = await mongod.exited;
  if (exitCode === DATA_LOCKED_EXIT_CODE) return null;
  throw new StartupError(`MongoDB did not start. See ${join(dataDir, 'mongod.log')}.`);
}

/** Starts a one-member replica set on a private socket. It opens no network port. */
export async function startEmbeddedMongo(dataDir, onProgress) {
  if (process.platform === 'win32') throw new StartupError('On Windows use WSL or MONGODB_URI.');
  const binary = await findMongod(onProgress);
  for (const folder of [join(dataDir, 'db'), dirname(socketPathFor(dataDir))]) {
    await mkdir(folder, { recursive: true });
    await chmod(folder, 0o700);
  }

  // The mongod of a server that was just killed takes a moment to let go of the folder.
  const deadline = performance.now() + HANDOVER_MS;
  while (performance.now() < deadline) {
    const mongod = !(await isEmbeddedRunning(dataDir)) && (await launch(binary, dataDir));
    if (mongod) return mongod;
    await sleep(POLL_MS);
  }
  throw new StartupError(`Another Ski Buddy is using ${dataDir}. Stop it, or pass another --data.`);
}
