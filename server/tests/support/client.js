import assert from 'node:assert/strict';

import { io } from 'socket.io-client';

import { refusal } from '../../routes/answers.js';
import { ROUTES } from '../../routes/index.js';

const PATIENCE_MS = 20_000;

export const routeFor = (method, path) =>
  ROUTES.find(
    (route) =>
      route.method === method.toLowerCase() &&
      new RegExp(`^${route.path.replace(/:\w+/g, '[^/?]+')}(\\?|$)`).test(path),
  );

/** Resolves with the first truthy result of `probe`. */
export async function eventually(probe, what = String(probe)) {
  const deadline = performance.now() + PATIENCE_MS;
  while (performance.now() < deadline) {
    const result = await probe();
    if (result) return result;
    await new Promise((resolve) => setTimeout(resolve, 10));
  }
  assert.fail(`Never happened: ${what}`);
}

/** Asserts that a call is refused with this code, and returns the error. */
export async function refused(call, code) {
  const error = await call.then(
    (answer) => assert.fail(`Expected ${code}, got ${JSON.stringify(answer)}`),
    (thrown) => thrown,
  );
  assert.equal(error.code, code, error.message);
  return error;
}

const asError = (error, status) => Object.assign(new Error(error.message), error, { status });

async function openSocket(url, token, options) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
    autoUnref: true,
    ...options,
  });
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise((resolve, reject) => {
    socket.once('connect', resolve);
    // A server that dies in the middle of the handshake causes no connect_error.
    socket.once('disconnect', (reason) => reject(new Error(reason)));
    socket.once('connect_error', (error) => reject(error.data ? asError(error.data) : error));
  });

  const received = (name) => events.filter((event) => event.name === name).map((e) => e.payload);
  const emit = (name, payload) => socket.timeout(PATIENCE_MS).emitWithAck(name, payload);
  return {
    socket,
    events,
    received,
    emit,
    /** The first event of this name, past or future, that passes the test. */
    next: (name, test = () => true) => eventually(() => received(name).find(test), name),
    /** Sends a message and returns it as stored, or throws the refusal. */
    async say(chatId, text, clientId = crypto.randomUUID()) {
      const { message, error } = await emit('message:send', { chatId, clientId, text });
      if (error) throw asError(error);
      return message;
    },
    /** Resolves once all that the server has sent so far has arrived. */
    flush: () => emit('message:send', {}),
    close: () => socket.close(),
  };
}

/** An API client that holds every JSON reply to the shape that its route documents. */
export function createClient(url, token) {
  async function call(method, path, body, headers) {
    const isRaw = body instanceof FormData || typeof body === 'string';
    const response = await fetch(url + path, {
      method,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
      body: isRaw ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    const answer = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    const parsed = (response.ok ? routeFor(method, path)?.answer : refusal)?.safeParse(answer);
    assert.ok(!parsed?.error, `${method} ${path} broke its documented shape: ${parsed?.error}`);
    return { status: response.status, headers: response.headers, body: answer };
  }

  const succeed = (method) => async (path, body) => {
    const { status, body: answer } = await call(method, path, body);
    if (status >= 400) throw asError(answer.error, status);
    return answer;
  };

  return {
    token,
    /** `{ status, headers, body }`, whatever the status. The verbs below throw a refusal. */
    call,
    get: succeed('GET'),
    post: succeed('POST'),
    put: succeed('PUT'),
    patch: succeed('PATCH'),
    delete: succeed('DELETE'),
    connect: (options) => openSocket(url, token, options),
    /** The same session, at another server process. */
    at: (otherUrl) => createClient(otherUrl, token),
  };
}
