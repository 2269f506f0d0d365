import { SECOND } from '@ski-buddy/rules';
import { io } from 'socket.io-client';

import { SERVER_URL } from '../config/serverUrl';
import { createSignal } from '../utils/signal';
import { spread } from '../utils/spread';
import { isForeground, isOnline, noteAnswer, noteSilence } from './connectivity';
import { Failure, unreachable } from './failure';
import { CALL_TIMEOUT } from './http';
import { reportFailure } from './reportFailure';
import { expireToken } from './session';

const BACKOFF = { reconnectionDelay: SECOND / 2, reconnectionDelayMax: 15 * SECOND };
const TURNED_AWAY_WAIT = 2 * SECOND;
const PATIENCE = 1.5 * SECOND;

const events = createSignal();
const connections = createSignal();
let socket = null;
let turnedAwayTimer;
let firstTry = Promise.resolve();

/** Resolves once a new socket has connected or failed to, or is taking too long to wait for. */
export const afterFirstConnect = () => firstTry;

/** Listens to a server event, across reconnects and sign-ins. Returns the way to stop. */
export const onServerEvent = (name, listener) =>
  events.subscribe((event) => event.name === name && listener(event.payload));

/** Runs on every connect, since events may have been missed. It is told if that was `afterGap`. */
export const onSocketConnect = connections.subscribe;

/** Connects without waiting out the backoff. */
export function reconnectNow() {
  if (socket && !socket.connected) socket.disconnect().connect();
}

// Socket.IO retries a lost connection by itself, but not one that the server refused or closed.
function retryIfTurnedAway() {
  clearTimeout(turnedAwayTimer);
  if (socket && !socket.active)
    turnedAwayTimer = setTimeout(reconnectNow, spread(TURNED_AWAY_WAIT));
}

export function openSocket(token) {
  let afterGap = false;
  socket = io(SERVER_URL, {
    ...BACKOFF,
    auth: { token, away: !isForeground() },
    transports: ['websocket'],
    timeout: CALL_TIMEOUT,
    forceNew: true,
  });
  socket.onAny((name, payload) => events.emit({ name, payload }));
  socket.on('connect', () => {
    noteAnswer();
    connections.emit({ afterGap });
    afterGap = true;
  });
  firstTry = new Promise((resolve) => {
    socket.once('connect', resolve).once('connect_error', resolve);
    setTimeout(resolve, PATIENCE);
  });
  socket.on('connect_error', (error) => {
    if (!afterGap && error.data?.code === 'too_many_sockets')
      reportFailure(new Failure(error.data));
    afterGap = true;
    if (error.data?.code === 'signed_out') expireToken(token, error.data);
    retryIfTurnedAway();
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io client disconnect') return;
    noteSilence();
    retryIfTurnedAway();
  });
}

/** The server mails a rider's news while none of their apps is in the foreground. */
export function sayPresence() {
  if (!socket) return;
  socket.auth.away = !isForeground();
  socket.emit('presence', { away: socket.auth.away });
}

export function closeSocket() {
  clearTimeout(turnedAwayTimer);
  socket?.offAny().disconnect();
  socket = null;
}

/** Emits an event and resolves to its acknowledgement, or rejects with a Failure. */
export async function callSocket(name, payload) {
  const used = socket;
  if (!used || (!used.connected && !isOnline())) throw unreachable();
  const answer = await used
    .timeout(CALL_TIMEOUT)
    .emitWithAck(name, payload)
    .catch(() => {
      // A connection that swallows calls is dead, though it can look open for a long while.
      if (used.connected) used.io.engine.close();
      throw unreachable();
    });
  if (answer.error?.code === 'signed_out') expireToken(used.auth.token, answer.error);
  if (answer.error) throw new Failure(answer.error);
  return answer;
}
