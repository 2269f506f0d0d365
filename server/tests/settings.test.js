import assert from 'node:assert/strict';
import { test } from 'node:test';

import { dataFolderOf, localSettings, serveSettings } from '../commands/settings.js';

const NEEDED = {
  SMTP_URL: 'smtps://user:secret@mail.example.com',
  MAIL_FROM: 'Ski Buddy <hello@example.com>',
  PUBLIC_URL: 'https://ski.example.com',
  MODERATOR_EMAILS: 'ann@example.com',
  TRUST_PROXY: '1',
};

test('a wrong setting is named, and its value is not repeated', () => {
  const wrong = {
    SMTP_URL: 'https://user:secret@mail.example.com',
    MAIL_FROM: 'nobody',
    PUBLIC_URL: 'ski.example.org',
    MONGODB_URI: 'postgres://user:secret@db',
    MODERATOR_EMAILS: 'ann@example.com, ben',
    TRUST_PROXY: 'true',
    LOG_LEVEL: 'loud',
  };
  for (const [name, value] of Object.entries(wrong)) {
    assert.throws(
      () => serveSettings({ ...NEEDED, [name]: value }),
      ({ message }) => message.startsWith(`${name} must`) && !message.includes(value),
      name,
    );
  }
});

test("a blank setting is a missing one, and Apple's keys go together", () => {
  for (const name of Object.keys(NEEDED)) {
    assert.throws(() => serveSettings({ ...NEEDED, [name]: ' ' }), RegExp(`${name} is missing`));
  }
  assert.throws(
    () => serveSettings({ ...NEEDED, APPLE_CLIENT_ID: 'app', APPLE_KEY_ID: 'key' }),
    /APPLE_TEAM_ID is missing[^]*APPLE_PRIVATE_KEY is missing/,
  );
});

test('settings are read as people write them', () => {
  const read = (more) => serveSettings({ ...NEEDED, ...more });
  assert.deepEqual(
    read({ MODERATOR_EMAILS: 'Ann@example.com; ben@example.com,' }).moderatorEmails,
    ['ann@example.com', 'ben@example.com'],
  );
  assert.equal(read({ TRUST_PROXY: ' 2 ' }).trustProxy, 2);
  assert.equal(read({ TRUST_PROXY: 'loopback, 10.0.0.0/8' }).trustProxy, 'loopback, 10.0.0.0/8');
  assert.equal(read().contactEmail, 'hello@example.com');
});

test('only local mode on loopback has a fixed code, and serve has no sample moderator', () => {
  const reach = ({ host, fixedCode }) => [host, fixedCode];
  assert.deepEqual(reach(localSettings({ HOST: '0.0.0.0' })), ['127.0.0.1', '123456']);
  assert.deepEqual(reach(localSettings({}, { lan: true })), ['0.0.0.0', undefined]);
  assert.equal(serveSettings(NEEDED).fixedCode, undefined);
  assert.deepEqual(serveSettings(NEEDED).moderatorEmails, ['ann@example.com']);
  assert.equal(serveSettings(NEEDED).review, undefined);
  assert.notEqual(dataFolderOf('local'), dataFolderOf('serve'));
});
