import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import sharp from 'sharp';

import { DAY, LIMITS } from '../../rules/index.js';
import { refused } from './support/client.js';
import { photoForm, PICTURE, plainPicture } from './support/riders.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
const { visitor } = server;
after(server.stop);

const upload = (account, bytes, name) => account.post('/photos', photoForm(bytes, name));
const describePhoto = async (url) => sharp(await visitor.get(url)).metadata();
const isStored = async ({ id }) =>
  Object.values(await server.dump())
    .join()
    .includes(id);

test('a sideways photo with GPS tags is served upright, with no metadata', async () => {
  const taken = await plainPicture(400, 200)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '46/1 1/1 12/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  assert.equal((await sharp(taken).metadata()).orientation, 6);

  const { url } = await upload(await server.signIn(), taken);
  for (const [size, upright] of Object.entries({ large: [200, 400], small: [160, 320] })) {
    const { width, height, exif, xmp, iptc, icc } = await describePhoto(`${url}?size=${size}`);
    assert.deepEqual([width, height], upright);
    assert.deepEqual([exif, xmp, iptc, icc].filter(Boolean), []);
  }
});

test('any usual format becomes a JPEG, in a large size and one for lists', async () => {
  const account = await server.signIn();
  for (const format of ['png', 'webp']) {
    const { url } = await upload(account, await plainPicture(2000, 1000)[format]().toBuffer());
    const [large, small] = [await describePhoto(url), await describePhoto(`${url}?size=small`)];
    assert.deepEqual([large.format, large.width, small.width], ['jpeg', 1440, 320]);
  }
});

test('what is not a readable picture is refused in plain words, whatever its name', async () => {
  const account = await server.signIn();
  // A whole HEIF file whose boxes say HEVC, the coding of HEIC, which sharp cannot decode.
  const avif = (await plainPicture().avif().toBuffer()).toString('latin1');
  const heic = avif.replaceAll('avif', 'heic').replace('av01', 'hvc1').replace('av1C', 'hvcC');
  const whole = await plainPicture(800, 800).jpeg().toBuffer();
  const files = [
    Buffer.from(heic, 'latin1'),
    whole.subarray(0, whole.length / 2),
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    'plain text',
    '',
  ];
  for (const bytes of files) {
    const { fields } = await refused(upload(account, bytes, 'a.jpg'), 'invalid');
    assert.match(fields.photo, /cannot be read. Use a JPEG/);
  }
  assert.equal(await server.db.Photo.countDocuments({ authId: account.accountId }), 0);
});

test('a photo can have 15 MB and 60 megapixels, and no more', async () => {
  const account = await server.signIn();
  const paddedTo = (length) => Buffer.concat([PICTURE], length);
  assert.ok((await upload(account, paddedTo(LIMITS.photoBytes))).id);
  const heavy = await refused(upload(account, paddedTo(LIMITS.photoBytes + 1)), 'too_large');
  assert.match(heavy.fields.photo, /15 MB/);

  // Its frame header claims 8,000 by 8,000 pixels.
  const vast = Buffer.from(PICTURE);
  vast.write('1f401f40', vast.indexOf('ffc0', 0, 'hex') + 5, 'hex');
  assert.match((await refused(upload(account, vast), 'too_large')).fields.photo, /60 megapixels/);
});

test('eight riders who change their photo at once, ten times over, lose none', async () => {
  async function changeTenTimes(rider) {
    for (let round = 0; round < 10; round += 1) {
      const { id, url } = await upload(rider);
      await rider.patch('/me', { photoIds: [id] });
      assert.equal((await describePhoto(url)).format, 'jpeg');
    }
  }
  await Promise.all((await server.newRiders(8)).map(changeTenTimes));
});

test('uploads go on request, or with the sign-out of someone who made no profile', async () => {
  const [rider, newcomer] = await Promise.all([server.newRider(), server.signIn()]);
  const loose = await Promise.all([upload(rider), upload(newcomer)]);
  await rider.delete('/photos');
  await newcomer.post('/auth/sign-out');

  const stored = await Promise.all([...loose, ...rider.user.photos].map(isStored));
  assert.deepEqual(stored, [false, false, true]);
});

test('the newest twelve uploads wait for a profile, and are swept after a day', async () => {
  const rider = await server.newRider();
  const loose = [];
  while (loose.length < 13) loose.push(await upload(rider));
  assert.equal(await isStored(loose.shift()), false);
  for (const { url } of loose) assert.equal((await describePhoto(url)).format, 'jpeg');

  server.clock.advance(DAY);
  await refused(visitor.get(loose[0].url), 'not_found');
  const photoIds = [rider.user.photos[0].id, loose[0].id];
  const { missingPhotoIds } = await refused(rider.patch('/me', { photoIds }), 'invalid');
  assert.deepEqual(missingPhotoIds, [loose[0].id]);
  await server.runJobs();
  assert.equal(await isStored(loose[0]), false);
  assert.equal((await describePhoto(rider.user.photos[0].url)).format, 'jpeg');
  assert.ok((await upload(rider)).id);
});

test('photos keep the order given, and one taken off the profile is erased', async () => {
  const rider = await server.newRider();
  const [old] = rider.user.photos;
  const fresh = [await upload(rider), await upload(rider)].reverse();

  const { photos } = await rider.patch('/me', { photoIds: fresh.map(({ id }) => id) });
  assert.deepEqual(photos, fresh);
  await refused(visitor.get(old.url), 'not_found');
  await server.settled();
  assert.equal(await isStored(old), false);
});

test('an upload repeated with its clientId is stored once', async () => {
  const account = await server.signIn();
  const form = photoForm();
  form.set('clientId', 'first');
  const replies = [];
  for (const body of [form, form]) replies.push(await account.call('POST', '/photos', body));
  assert.deepEqual(
    replies.map(({ status }) => status),
    [201, 200],
  );
  assert.deepEqual(replies[1].body, replies[0].body);
});
