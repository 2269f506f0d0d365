import { LIMITS, messageSchema, Refusal } from '../../rules/index.js';
import { sendMessage } from '../controllers/chats/delivery.js';
import { requireRiderSession } from '../controllers/shared/sessions.js';
import { refusalFor } from '../middleware/refusals.js';
import { createFloodGuard } from '../services/admission.js';
import { channelsOf, presenceChannel } from '../services/live.js';

/** The events that ask something of the server. `run` gives the acknowledgement. */
export const SOCKET_EVENTS = {
  'message:send': {
    input: messageSchema,
    run: async (world, riderId, input) => ({ message: await sendMessage(world, riderId, input) }),
  },
};

function listen(world, socket, riderId, countEvent) {
  for (const [event, { input, run }] of Object.entries(SOCKET_EVENTS)) {
    socket.on(event, async (...args) => {
      const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : () => {};
      try {
        countEvent(riderId);
        acknowledge(await run(world, riderId, input.parse(args[0])));
      } catch (error) {
        acknowledge({ error: refusalFor(error, world.log).toJSON() });
      }
    });
  }
}

/** A socket's app counts as in the foreground unless its handshake, or a later word, says `away`. */
function followPresence(socket, riderId) {
  const note = (word) => socket[word?.away ? 'leave' : 'join'](presenceChannel(riderId));
  note(socket.handshake.auth);
  socket.on('presence', note);
}

/** Holds each rider to their number of connections to this process. */
function createSeating() {
  const taken = new Map();
  return function takeSeat(riderId, connection) {
    if (connection.readyState !== 'open') return;
    const seats = taken.get(riderId) ?? new Set();
    if (seats.size >= LIMITS.sockets) throw new Refusal('too_many_sockets');
    taken.set(riderId, seats.add(connection));
    connection.once(
      'close',
      () => seats.delete(connection) && seats.size === 0 && taken.delete(riderId),
    );
  };
}

export function mountSockets(io, world) {
  const takeSeat = createSeating();
  // Twice the stored limit, which leaves room for retries.
  const { max, per } = world.rates.messages;
  const countEvent = createFloodGuard({ max: 2 * max, per }, world.clock);
  const sessionOf = (socket) => requireRiderSession(world, socket.handshake.auth.token);
  const admitted = new WeakMap();

  io.use(async (socket, next) => {
    try {
      world.admission.requireRoom('reading', String(socket.handshake.auth.token));
      const session = await world.admission.run(() => sessionOf(socket));
      takeSeat(session.rider._id, socket.conn);
      admitted.set(socket, session);
      next();
    } catch (error) {
      const refusal = refusalFor(error, world.log);
      next(Object.assign(new Error(refusal.message), { data: refusal.toJSON() }));
    }
  });

  io.on('connection', (socket) => {
    const session = admitted.get(socket);
    admitted.delete(socket);
    socket.join(channelsOf(session));
    followPresence(socket, session.rider._id);
    listen(world, socket, session.rider._id, countEvent);
    // A session that ended during the handshake could not reach this socket yet.
    sessionOf(socket).catch(() => socket.disconnect());
  });
}
