import { once } from 'node:events';
import { cpSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import express from 'express';
import { createProxyServer } from 'http-proxy-3';

import { filesIn } from '../../scripts/lib/files.js';
import { DIST } from '../../scripts/lib/webApp.js';
import { writeServiceWorker } from '../../scripts/lib/webAssets.js';

/** An address in front of a test server, whose web app can be swapped and which can vanish. */
export async function startFront({ url: target, clock }, firstBuild = DIST) {
  let build = firstBuild;
  const proxy = createProxyServer({ target }).on('error', () => {});
  const connections = new Set();
  const http = express()
    .use(
      '/app',
      (...call) => express.static(build)(...call),
      (_request, response) => response.sendFile('index.html', { root: build }),
    )
    .use((request, response) => proxy.web(request, response))
    .listen(0, '127.0.0.1')
    .on('upgrade', (...call) => proxy.ws(...call))
    .on('connection', (connection) => connections.add(connection));
  await once(http, 'listening');

  return {
    url: `http://127.0.0.1:${http.address().port}`,
    clock,
    release: (folder) => void (build = folder),
    stop() {
      http.close();
      connections.forEach((connection) => connection.destroy());
    },
  };
}

/** A copy of the build in which the hash in each script's name starts with ffff. */
export async function buildNextRelease(folder) {
  cpSync(DIST, folder, { recursive: true });
  const renamed = (text) => text.replace(/-[0-9a-f]{4}([0-9a-f]{28}\.js)/g, '-ffff$1');
  const scripts = filesIn(join(folder, '_expo')).filter((file) => file.endsWith('.js'));
  for (const file of [...scripts, join(folder, 'index.html')]) {
    writeFileSync(file, renamed(readFileSync(file, 'utf8')));
    renameSync(file, renamed(file));
  }
  await writeServiceWorker(folder);
  return folder;
}
