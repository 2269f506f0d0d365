import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import Papa from 'papaparse';

import { readOpenSkiMap } from '../services/openSkiMap.js';
import { removeFolder, scratchFolder, startTestServer } from './support/testServer.js';

const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));
// Made-up ski areas in the columns of OpenSkiMap's export.
const EXPORT = readFileSync(new URL('fixtures/ski-areas.csv', import.meta.url), 'utf8');
const [HEADER, ...ROWS] = Papa.parse(EXPORT.trim()).data;

let server;
let folder;

before(async () => {
  [server, folder] = await Promise.all([startTestServer(), scratchFolder()]);
});
after(() => Promise.all([server.stop(), removeFolder(folder)]));

async function saved(contents) {
  const file = join(folder, `${crypto.randomUUID()}.csv`);
  await writeFile(file, contents);
  return file;
}

async function runImport(contents, dataDir = server.dataDir) {
  const args = [CLI, 'resorts', 'import', await saved(contents), '--data', dataDir];
  const env = { ...process.env, MONGODB_URI: '' };
  return (await promisify(execFile)(process.execPath, args, { env })).stdout;
}

const storedResorts = () => server.db.Resort.find().sort({ _id: 1 });
const hasOdblCredit = async () =>
  (await server.visitor.get('/about')).credits.some(({ text }) => text.includes('ODbL'));

test('a file with one bad row names it and changes nothing', async () => {
  const earlier = await storedResorts();
  await assert.rejects(runImport(EXPORT.replace('61.9042', '619.042')), {
    code: 1,
    stderr: /^Row 8: lat is "619.042"/,
  });
  assert.deepEqual(await storedResorts(), earlier);
  assert.equal(await hasOdblCredit(), false);
});

test('an import adds new areas to a running server, once, and brings its credit', async () => {
  const rider = await server.newRider();
  const search = async (q) => (await rider.get(`/resorts?q=${encodeURIComponent(q)}`)).items;
  const bundled = await storedResorts();
  assert.deepEqual(await search('yukiusagi'), []);

  const report = await runImport(EXPORT);
  assert.deepEqual(report.split('\n').slice(0, 5), [
    'Added: 4',
    'Skipped, already listed: 3',
    'Skipped, status "abandoned": 1',
    'Skipped, not downhill: 1',
    'Skipped, unnamed: 1',
  ]);
  assert.ok(await hasOdblCredit());

  const [{ id, ...added }] = await search('雪兎');
  assert.deepEqual(added, {
    name: 'Yukiusagi Kogen',
    area: null,
    linkedIds: [id],
    country: 'JP',
    region: 'Akita',
    lat: 39.5051,
    lng: 140.3072,
    timeZone: 'Asia/Tokyo',
    utcOffsets: [{ minutes: 540, until: null }],
    passIds: [],
  });
  assert.equal((await search('gamsbodeli'))[0].country, 'CH', 'the nearest town gives the country');
  assert.deepEqual(
    (await search('vail')).map(({ country }) => country),
    ['US', 'NO'],
  );
  assert.equal((await rider.get('/places?q=yukiusagi')).items[0].id, id);
  assert.equal((await rider.patch('/me', { homeResortId: id })).homeResort.id, id);

  const imported = await storedResorts();
  assert.deepEqual(
    imported.filter(({ sources }) => !sources),
    bundled,
  );

  const nextExport = EXPORT.replace('雪兎高原, Yukiusagi Kogen', 'Renamed').replace(',a2,', ',b7,');
  assert.match(await runImport(nextExport), /^Added: 0$/m);
  assert.deepEqual(await storedResorts(), imported);
});

test('an import needs no running server', async () => {
  assert.match(await runImport(EXPORT, join(folder, 'data')), /^Added: 4$/m);
});

test('a file saved again by a spreadsheet reads the same', async () => {
  const withCommas = ROWS.map((row) => row.map((cell) => cell.replace(/^(-?\d+)\./, '$1,')));
  const blank = HEADER.map(() => '');
  const rows = [
    ['Ski areas'],
    HEADER.map((title) => title.toUpperCase()),
    blank,
    ...withCommas,
    [],
  ];
  const resaved = Papa.unparse(rows, { delimiter: ';', newline: '\r\n' });
  const withMixedLineEnds = resaved.replace('way/4\r', 'way/4');

  assert.deepEqual(
    await readOpenSkiMap(await saved(`\ufeff${withMixedLineEnds}`)),
    await readOpenSkiMap(await saved(EXPORT)),
  );
});

for (const [fault, contents, message] of [
  ['is empty', '', /no has_downhill column/],
  ['lacks a column', EXPORT.replace(',lng,', ',x,'), /lacks these columns: lng/],
  ['is not UTF-8', Buffer.from(EXPORT, 'latin1'), /Save it as "CSV UTF-8"/],
  ['is cut short', EXPORT.slice(0, EXPORT.indexOf(',a3')), /Row 4 has 8 cells/],
  ['has an open quote', EXPORT.replace('Flat Loop', '"Flat Loop'), /Row 10: Quoted field/],
  ['has no latitude', EXPORT.replace('46.5012', ''), /Row 2: lat is ""/],
  ['has a translated yes', EXPORT.replace(',yes,', ',ja,'), /Row 2: has_downhill is "ja"/],
]) {
  test(`the message says so when a file ${fault}`, async () => {
    await assert.rejects(readOpenSkiMap(await saved(contents)), { message });
  });
}

test('the header with plural places reads like the older one, by the first of each', async () => {
  const plurals = { country: 'countries', region: 'regions', locality: 'localities' };
  const rows = ROWS.map((row) =>
    row.map((cell, column) => (cell && HEADER[column] in plurals ? `${cell};Elsewhere` : cell)),
  );
  const current = Papa.unparse([HEADER.map((title) => plurals[title] ?? title), ...rows]);

  const read = async (contents) => readOpenSkiMap(await saved(contents));
  assert.deepEqual(await read(current), await read(EXPORT));
});
