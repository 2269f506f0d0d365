import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { ROUTES } from '../routes/index.js';
import { SOCKET_EVENTS } from '../sockets/index.js';
import { EVENT, ROOM, setAccessScene, TOMORROW, TRIP } from './support/accessScene.js';
import { refused } from './support/client.js';
import { newEmail, photoForm, PROFILE } from './support/riders.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer({ now: '2027-02-10T09:00:00Z' });
after(() => server.stop());
const { owner, callers, chatId, roomId, request, event, trip, notice, plan, report } =
  await setAccessScene(server);

const NEVER_SENT = [owner.email, owner.accountId, owner.user.birthDate, owner.user.proUntil];
const DAY_AT = { resortId: 'zermatt', date: TOMORROW };

// What a stranger and a blocked rider get. Nobody and a suspended rider get 401 unless it is open.
// A rider whom the owner shuts out gets what a stranger does, but meets her only `inCompany`.
const inCompany = true;
const both = (status, rest) => ({ stranger: status, blocked: status, ...rest });
const open = (status, rest) => both(status, { nobody: status, suspended: status, ...rest });
const hiddenByBlock = (status, rest) => ({ stranger: status, blocked: 404, ...rest });
const listsOwner = (rest) => both(200, { showsOwner: true, ...rest });
const inChat = (body) => both(404, { params: ({ chatId: id }) => ({ id }), body });
const on = ({ id }) => ({ params: { id } });
const onOwner = { params: { id: owner.id, riderId: owner.id, key: 'wrong' } };
const onReport = { params: { id: report.id, action: 'suspend' } };
const wrongCode = { body: { email: owner.email, code: '000000' } };

// In the order walked: what changes the caller's own standing comes last.
const WALK = {
  'GET /health': open(200),
  'GET /about': open(200),
  'GET /metrics': open(404),
  'GET /photos/:id': open(200, on(owner.user.photos[0])),
  'POST /auth/code': open(204, { body: () => ({ email: newEmail() }) }),
  'POST /auth/verify': open(400, wrongCode),
  'POST /auth/apple': open(400, { body: { identityToken: 'none', nonce: 'none' } }),
  'GET /unsubscribe/:riderId/:key': open(404, onOwner),
  'POST /unsubscribe/:riderId/:key': open(404, onOwner),
  'POST /moderation/sign-in': open(400, wrongCode),
  'GET /policies/:name': open(200, { params: { name: 'privacy' } }),
  'GET /moderation/reports': both(403),
  'POST /moderation/reports': both(403, { body: { riderId: owner.id } }),
  'GET /moderation/riders': both(403, { query: { q: 'Olga' } }),
  'GET /moderation/photos/:id': both(403, on(owner.user.photos[0])),
  'PUT /moderation/reports/:id/:action': both(403, onReport),
  'DELETE /moderation/reports/:id/:action': both(403, onReport),

  'GET /resorts': both(200, { query: { q: 'Zermatt' } }),
  'GET /resorts/:id': both(200, on({ id: 'zermatt' })),
  'GET /passes': both(200),
  'GET /places': both(200, { query: { q: 'Zermatt' } }),

  'GET /find': listsOwner({ query: DAY_AT }),
  'GET /find/locals': listsOwner(),
  'GET /find/days': both(200, { query: { resortId: 'zermatt' } }),
  'GET /find/nearby': both(200, { query: { ...DAY_AT, resortId: 'saas-fee' } }),
  'GET /riders/:id': hiddenByBlock(200, { ...onOwner, inCompany }),
  'GET /bundle': listsOwner({
    inCompany,
    query: [
      ['path', `/chats/${roomId}/messages`],
      ['path', `/events/${event.id}`],
      ['path', `/chats/${chatId}`],
      ['path', '/moderation/reports'],
    ],
  }),
  'GET /map': listsOwner(),
  'GET /map/clusters': both(403),
  'DELETE /photos': both(204),
  'POST /requests/recall': both(404, { body: { clientId: 'unknown' } }),
  'PUT /me/location': both(204, { body: { lat: 46, lng: 7.7 } }),

  'GET /me/availability': both(200),
  'PUT /me/availability': both(200, {
    body: { resortId: 'zermatt', days: [{ date: '2027-02-15', slot: 'am' }] },
  }),
  'POST /me/availability/move': both(200, { body: { fromResortId: 'verbier' } }),
  'GET /me/calendar': both(200),
  'GET /trips': both(200),
  'POST /trips': both(403, { body: TRIP }),
  'GET /trips/:id': both(404, on(trip)),
  'PATCH /trips/:id': both(404, { ...on(trip), body: { endDate: '2027-03-02' } }),
  'DELETE /trips/:id': both(404, on(trip)),
  'GET /trips/:id/riders': [
    both(404, on(trip)),
    listsOwner({ params: ({ ownTrip: { id } }) => ({ id }) }),
  ],

  'GET /requests': both(200, { query: { box: 'incoming' } }),
  'POST /requests/:id/accept': both(404, on(request)),
  'POST /requests/:id/decline': both(404, on(request)),
  'POST /requests/:id/withdraw': both(404, on(request)),
  'GET /me/badges': both(200),

  'GET /chats': listsOwner({ inCompany }),
  'GET /chats/:id': [inChat(), listsOwner({ ...on({ id: roomId }), inCompany })],
  'GET /chats/:id/messages': [inChat(), listsOwner({ ...on({ id: roomId }), inCompany })],
  'POST /chats/:id/read': inChat({ seq: 1 }),
  'POST /chats/:id/end': inChat(),
  'POST /chats/:id/leave': inChat(),
  'PUT /chats/:id/plan': inChat({ ...DAY_AT, slot: 'pm' }),
  'POST /chats/:id/plan/confirm': inChat({ version: plan.version }),
  'PUT /chats/:id/plan/wearing': inChat({ wearing: 'Red' }),
  'GET /chats/:id/plan.ics': inChat(),
  'DELETE /chats/:id/plan': inChat(),
  'GET /me/rides': both(200),
  'POST /rooms/join': both(200, { body: ROOM }),
  'GET /rooms/suggested': both(200),

  'GET /events': listsOwner({ query: { resortId: 'zermatt' } }),
  'GET /events/:id': hiddenByBlock(200, on(event)),
  'PATCH /events/:id': both(404, { ...on(event), body: { title: 'Taken over' } }),
  'POST /events/:id/cancel': both(404, on(event)),
  'POST /events/:id/join': hiddenByBlock(200, { ...on(event), inCompany }),
  'GET /me/events': listsOwner({ inCompany }),
  'POST /events/:id/leave': hiddenByBlock(200, on(event)),
  'POST /events': both(201, { body: EVENT }),

  'GET /notices': both(200),
  'POST /notices/read': both(204, { body: { upTo: '2027-02-10T09:00:00Z' } }),
  'DELETE /notices/:id': both(204, on(notice)),
  'GET /billing/entitlement': both(200),
  'POST /billing/purchase': both(201, { body: { plan: 'monthly' } }),
  'GET /me': both(200),
  'GET /me/export': both(200),
  'PATCH /me': both(200, { body: { experience: 3 } }),
  'POST /me': both(409, {
    body: { ...PROFILE, displayName: 'Again', photoIds: [owner.user.photos[0].id] },
  }),
  'POST /photos': both(201, { body: () => photoForm() }),

  'GET /me/contacts': both(200),
  'GET /blocks': both(200),
  'POST /reports': both(201, { body: { targetType: 'user', targetId: owner.id, reason: 'other' } }),
  'DELETE /blocks/:riderId': both(204, onOwner),
  'POST /requests': hiddenByBlock(201, { body: { toId: owner.id }, shutOut: 403 }),
  'PUT /blocks/:riderId': both(204, onOwner),
  'POST /auth/sign-out': both(204, { asSpare: true }),
  'DELETE /me': both(204),
};

const SOCKET_WALK = {
  'message:send': {
    payload: (caller) => ({ chatId: caller.chatId, clientId: 'walk', text: 'Let me in' }),
    stranger: 'not_found',
    blocked: 'chat_closed',
  },
};

function send(name, step, caller) {
  const given = (value) => (typeof value === 'function' ? value(caller) : value);
  const [method, pattern] = name.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, param) => given(step.params)[param]);
  const client = step.asSpare ? caller.spare : caller;
  return client.call(method, `${path}?${new URLSearchParams(step.query)}`, given(step.body));
}

const OWNERS_PAGES = [
  '/me',
  '/trips',
  '/notices',
  '/requests?box=incoming',
  '/me/events',
  `/chats/${chatId}`,
  `/chats/${chatId}/messages`,
];
const ownersView = () => Promise.all(OWNERS_PAGES.map((path) => owner.get(path)));
const viewBefore = await ownersView();

test('the walk leaves out no route and no socket event', () => {
  assert.deepEqual(Object.keys(WALK).sort(), ROUTES.map(({ name }) => name).sort());
  assert.deepEqual(Object.keys(SOCKET_WALK).sort(), Object.keys(SOCKET_EVENTS).sort());
});

test('a count leaves out whom the list leaves out', async () => {
  const countFor = async (caller) =>
    (await caller.get(`/find/nearby?resortId=saas-fee&date=${TOMORROW}`)).items[0].riders;
  assert.deepEqual([await countFor(callers.stranger), await countFor(callers.blocked)], [2, 1]);
});

test('nobody and a suspended rider cannot open a socket', async () => {
  await refused(callers.nobody.connect(), 'signed_out');
  await refused(callers.suspended.connect(), 'signed_out');
});

for (const [name, step] of Object.entries(SOCKET_WALK)) {
  test(`socket event ${name}`, async () => {
    for (const role of ['stranger', 'blocked']) {
      const socket = await callers[role].connect();
      const { error } = await socket.emit(name, step.payload(callers[role]));
      assert.equal(error?.code, step[role], role);
    }
  });
}

for (const [name, steps] of Object.entries(WALK)) {
  test(name, async () => {
    for (const step of [steps].flat()) {
      for (const [role, caller] of Object.entries(callers)) {
        const { status, body } = await send(name, step, caller);
        const reply = JSON.stringify(body);
        const namesOwner = reply.includes(owner.id) || reply.includes(owner.displayName);

        const maySee = role === 'stranger' || (role === 'shutOut' && step.inCompany);

        assert.equal(
          status,
          { shutOut: step.stranger, ...step }[role] ?? 401,
          `as ${role}: ${reply}`,
        );
        for (const secret of NEVER_SENT)
          assert.ok(!reply.includes(secret), `${role} got ${secret}`);
        if (!maySee) assert.ok(!namesOwner, `${role} saw the owner: ${reply}`);
        else if (step.showsOwner) assert.ok(namesOwner, `the list proves nothing: ${reply}`);
      }
    }
  });
}

test("after all that, nothing of the owner's has changed", async () => {
  assert.deepEqual(await ownersView(), viewBefore);
});
