import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { forgetLanding } from '../src/services/landing';
import { push } from '../src/services/push';

// The whole app, on the phone's code paths, against the real server.

const routes = getMockContext(path.join(__dirname, '../app'));

let server;
let scene;

// The first render compiles the whole app.
jest.setTimeout(400_000);
configure({ asyncUtilTimeout: 60_000 });

beforeAll(async () => {
  // Answers and socket events come when they come, so no act() can be put round them.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  server = fork(path.join(__dirname, '../../e2e/support/sceneServer.js'));
  [scene] = await once(server, 'message');
  process.env.EXPO_PUBLIC_API_URL = scene.url;
});

afterAll(async () => {
  server.disconnect();
  await once(server, 'exit');
});

// The data layer reads the server's address as it loads, so it cannot be imported above.
afterEach(() => act(() => require('../src/api/lifecycle').signOut()));

const see = (words) => screen.findAllByText(words, { exact: false });
const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function callAs({ token }, method, route) {
  const headers = { authorization: `Bearer ${token}` };
  return (await fetch(scene.url + route, { method, headers })).json();
}

async function launchAndSignIn(email) {
  render(<ExpoRoot context={routes} location="/" />);
  await type('E-mail address', email);
  // The router outlives a test, and starts the next one on that test's last screen.
  await forgetLanding();
  await press('Send code');
  await type('6-digit code', '123456');
}

test('a new address leads to onboarding', async () => {
  await launchAndSignIn('new@example.com');

  expect(await see('Birth date')).not.toHaveLength(0);
});

test('every screen renders with its data', async () => {
  await launchAndSignIn(scene.ana.email);
  await see('Find riders');

  for (const [route, words] of Object.entries(scene.screens)) {
    act(() => router.push(scene.paths[route]));
    await see(words);
    if (router.canDismiss()) act(() => router.dismissAll());
  }

  const riderScreens = routes
    .keys()
    .filter((file) => file.startsWith('./(rider)') && !file.endsWith('_layout.jsx'))
    .map((file) => file.replace(/^\.|\/\(\w+\)|(\/index)?\.jsx$/g, '') || '/');
  expect(Object.keys(scene.screens)).toEqual(expect.arrayContaining(riderScreens));
});

test('Settings explains notifications that the phone has denied', async () => {
  const register = jest.spyOn(push, 'register').mockResolvedValue({ granted: false });
  await launchAndSignIn(scene.ana.email);
  await press('Settings');

  expect(await see('Notifications are turned off')).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Open phone settings' })).toBeEnabled();
  register.mockRestore();
});

test('a rider marks a day, finds someone, asks, is accepted and chats', async () => {
  const { ana, stranger } = scene;
  await launchAndSignIn(ana.email);

  await press(/^Calendar/, 'tab');
  await press(/^Weekends/);
  await waitFor(async () => {
    const { days } = await callAs(ana, 'GET', '/me/availability');
    expect(days.filter(({ slot }) => slot === 'all').length).toBeGreaterThan(1);
  });

  await press(/^Find/, 'tab');
  await press(`Request to ride with ${stranger.displayName}`);
  await press('Send request');
  const requestId = await waitFor(
    async () => (await callAs(stranger, 'GET', '/requests?box=incoming')).items[0].id,
  );
  const { chatId } = await callAs(stranger, 'POST', `/requests/${requestId}/accept`);

  await press(`Open chat with ${stranger.displayName}`);
  await type('Message', 'Sunnegga at nine?');
  await press('Send');
  await waitFor(async () => {
    const { items } = await callAs(stranger, 'GET', `/chats/${chatId}/messages`);
    expect(items).toMatchObject([{ kind: 'plan' }, { text: 'Sunnegga at nine?' }]);
  });
});
