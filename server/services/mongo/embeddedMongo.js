import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { chmod, mkdir, rm } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { mongo } from 'mongoose';

import { StartupError } from '../startupError.js';
import { findMongod } from './mongodBinary.js';
import { spawnMongod } from './mongodProcess.js';

const POLL_MS = 50;
const HANDOVER_MS = 10_000;
// Also the code of other failures to open the data.
const DATA_LOCKED_EXIT_CODE = 100;
// A socket's path is at most about 100 bytes, and mongod reads it as a list of hosts.
const USABLE_SOCKET_PATH = /^[\w./-]{1,100}$/;
// What mongod answers to a new configuration while it is still loading the stored one.
const STILL_LOADING = ['NotYetInitialized', 'ConfigurationInProgress', 'NotWritablePrimary'];

function socketPathFor(dataDir) {
  const inside = resolve(dataDir, 'run', 'mongod.sock');
  if (USABLE_SOCKET_PATH.test(inside)) return inside;
  const name = createHash('sha256').update(inside).digest('hex').slice(0, 16);
  return join(tmpdir(), `ski-buddy-${name}`, 'mongod.sock');
}

/** Where the mongod of this data folder answers. */
export const embeddedUriFor = (dataDir) =>
  `mongodb://${encodeURIComponent(socketPathFor(dataDir))}/ski-buddy?directConnection=true`;

async function isListening(path) {
  const socket = connect(path);
  try {
    return Boolean(await once(socket, 'connect'));
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export const isEmbeddedRunning = (dataDir) => isListening(socketPathFor(dataDir));

async function makePrivateFolders(dataDir) {
  for (const folder of [join(dataDir, 'db'), dirname(socketPathFor(dataDir))]) {
    await mkdir(folder, { recursive: true });
    await chmod(folder, 0o700);
  }
}

/**
 * Keeps other launchers out, since a second mongod would take the socket before finding the data
 * locked. The lock is a listening socket, so it ends with this process however that ends.
 */
async function lockFolder(dataDir) {
  const path = join(dirname(socketPathFor(dataDir)), 'lock.sock');
  const listen = async () => {
    const lock = createServer((socket) => socket.destroy()).unref();
    await once(lock.listen(path), 'listening');
    return lock;
  };
  return listen().catch(async () => {
    if (await isListening(path)) {
      throw new StartupError(
        `Another Ski Buddy is using ${dataDir}. Stop it, or pass another --data.`,
      );
    }
    await rm(path, { force: true });
    return listen();
  });
}

/** Makes this mongod the only member of its replica set, wherever the folder was before. */
async function becomePrimary(dataDir) {
  const client = await mongo.MongoClient.connect(embeddedUriFor(dataDir));
  const admin = client.db('admin');
  const host = socketPathFor(dataDir);
  const config = { _id: 'rs0', version: 1, members: [{ _id: 0, host }] };

  async function configure() {
    const stored = await client.db('local').collection('system.replset').findOne();
    if (!stored) await admin.command({ replSetInitiate: config });
    else if (stored.members[0].host !== host) {
      await admin.command({ replSetReconfig: config, force: true });
    }
  }

  try {
    while (!(await admin.command({ hello: 1 })).isWritablePrimary) {
      await configure().catch((error) => {
        if (!STILL_LOADING.includes(error.codeName)) throw error;
      });
      await sleep(POLL_MS);
    }
  } finally {
    await client.close();
  }
}

/** Spawns mongod, and waits until it answers or has exited. */
async function spawnOn(binary, dataDir) {
  const mongod = spawnMongod(binary, {
    dbPath: join(dataDir, 'db'),
    logPath: join(dataDir, 'mongod.log'),
    args: ['--bind_ip', socketPathFor(dataDir)],
  });
  while (!mongod.hasExited() && !(await isEmbeddedRunning(dataDir))) await sleep(POLL_MS);
  return mongod;
}

/** The mongod of a server that was just killed takes a moment to let go of the folder. */
async function spawnWhenFree(binary, dataDir) {
  const deadline = performance.now() + HANDOVER_MS;
  do {
    if (!(await isEmbeddedRunning(dataDir))) {
      const mongod = await spawnOn(binary, dataDir);
      if (!mongod.hasExited()) return mongod;
      if ((await mongod.exited)[0] !== DATA_LOCKED_EXIT_CODE) break;
    }
    await sleep(POLL_MS);
  } while (performance.now() < deadline);
  throw new StartupError(`MongoDB did not start. See ${join(dataDir, 'mongod.log')}.`);
}

/** Starts a one-member replica set on a private socket. It opens no network port. */
export async function startEmbeddedMongo(dataDir, onProgress) {
  if (process.platform === 'win32') throw new StartupError('On Windows use WSL or MONGODB_URI.');
  await makePrivateFolders(dataDir).catch(({ code }) => {
    throw new StartupError(`Cannot write to ${dataDir} (${code}). Pass another --data.`);
  });
  const lock = await lockFolder(dataDir);
  const mongod = await spawnWhenFree(await findMongod(onProgress), dataDir);
  await becomePrimary(dataDir);
  return { ...mongod, stop: () => mongod.stop().finally(() => lock.close()) };
}
