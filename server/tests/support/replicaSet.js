import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';

import { mongo } from 'mongoose';

import { findMongod } from '../../services/mongo/mongodBinary.js';
import { spawnMongod } from '../../services/mongo/mongodProcess.js';
import { removeFolder, scratchFolder } from './testServer.js';

async function freePorts(count) {
  const probes = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(probes.map((probe) => once(probe, 'listening')));
  const ports = probes.map((probe) => probe.address().port);
  await Promise.all(probes.map((probe) => once(probe.close(), 'close')));
  return ports;
}

/** A replica set on loopback, set up as docs/operating.md advises. */
export async function startReplicaSet(size) {
  const [binary, folder] = [await findMongod(), await scratchFolder()];
  const members = new Map();
  for (const port of await freePorts(size)) {
    const dbPath = join(folder, String(port));
    await mkdir(dbPath);
    const args = ['--port', port, '--setParameter', 'transactionLifetimeLimitSeconds=10'];
    members.set(
      `127.0.0.1:${port}`,
      spawnMongod(binary, { dbPath, logPath: `${dbPath}.log`, args }),
    );
  }

  const hosts = [...members.keys()];
  const direct = await Promise.all(
    hosts.map((host) => mongo.MongoClient.connect(`mongodb://${host}/?directConnection=true`)),
  );
  await direct[0].db('admin').command({
    replSetInitiate: { _id: 'rs0', members: hosts.map((host, _id) => ({ _id, host })) },
  });
  await Promise.all(direct.map((client) => client.close()));

  const uri = `mongodb://${hosts}/ski-buddy?replicaSet=rs0`;
  const client = await mongo.MongoClient.connect(uri, { serverSelectionTimeoutMS: 60_000 });
  const primary = async () => (await client.db().command({ hello: 1 })).primary;
  await primary();

  return {
    uri,
    db: client.db(),
    killPrimary: async () => process.kill(members.get(await primary()).pid, 'SIGKILL'),
    async stop() {
      await client.close();
      for (const { pid, hasExited } of members.values()) {
        if (!hasExited()) process.kill(pid, 'SIGKILL');
      }
      await Promise.all([...members.values()].map(({ exited }) => exited));
      await removeFolder(folder);
    },
  };
}
