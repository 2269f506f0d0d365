import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ESLint } from 'eslint';

import { ROOT } from '../lib/run.js';

const eslint = new ESLint({ cwd: ROOT });

const MISTAKES = [
  ['server/controllers/chats/x.js', "import '../find/find.js';", /restricted zone/],
  [
    'server/controllers/chats/x.js',
    'export const filter = { seq: { $gt: 1 } };',
    /belongs in server\/models/,
  ],
  [
    'server/controllers/chats/x.js',
    'export default (world) => world.connection.models.User;',
    /named query/,
  ],
  [
    'server/controllers/chats/x.js',
    'export default (world) => (tx) => [tx, world];',
    /outside the transaction/,
  ],
  ['server/models/user.js', 'export default (users) => users.updateOne();', /riderWrites/],
  ['mobile/src/components/x.js', "import '../hooks/useMe';", /restricted zone/],
  ['mobile/src/hooks/x.js', "import '@react-navigation/native';", /services\/navigation/],
  ['mobile/src/hooks/x.js', "export default { invalidates: [['chats']] };", /query key/],
];

for (const [filePath, code, complaint] of MISTAKES) {
  test(`ESLint refuses in ${filePath}: ${code}`, async () => {
    const [{ messages }] = await eslint.lintText(code, { filePath });
    assert.match(messages.map(({ message }) => message).join(), complaint);
  });
}
