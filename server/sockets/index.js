import { messageSchema } from '../../rules/index.js';
import { sendMessage } from '../controllers/chats/delivery.js';
import { requireRiderSession } from '../controllers/shared/sessions.js';
import { refusalFor } from '../middleware/refusals.js';
import { channelsOf, presenceChannel } from '../services/live.js';

/** The events that ask something of the server. `run` gives the acknowledgement. */
export const SOCKET_EVENTS = {
  'message:send': {
    input: messageSchema,
    run: async (world, riderId, input) => ({ message: await sendMessage(world, riderId, input) }),
  },
};

function listen(world, socket, riderId) {
  for (const [event, { input, run }] of Object.entries(SOCKET_EVENTS)) {
    socket.on(event, async (...args) => {
      const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : () => {};
      try {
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

export function mountSockets(io, world) {
  const sessionOf = (socket) => requireRiderSession(world, socket.handshake.auth.token);
  const admitted = new WeakMap();

  io.use(async (socket, next) => {
    try {
      admitted.set(socket, await sessionOf(socket));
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
    listen(world, socket, session.rider._id);
    // A session that ended during the handshake could not reach this socket yet.
    sessionOf(socket).catch(() => socket.disconnect());
  });
}
