const riderChannel = (riderId) => `rider:${riderId}`;
const sessionChannel = (sessionId) => `session:${sessionId}`;
const roomChannel = (chatId) => `room:${chatId}`;

/** Holds a rider's sockets whose app is in the foreground. */
export const presenceChannel = (riderId) => `present:${riderId}`;

export const channelsOf = ({ _id: sessionId, rider }) => [
  sessionChannel(sessionId),
  riderChannel(rider._id),
  ...Object.keys(rider.rooms).map(roomChannel),
];

/** Reaches connected riders, on whichever server process holds their sockets. */
export const createLive = (io) => ({
  tell(riderIds, event, payload) {
    // Socket.IO reads an empty list as everyone.
    if (riderIds.length > 0) io.to(riderIds.map(riderChannel)).emit(event, payload);
  },
  tellRoom(chatId, exceptRiderIds, event, payload) {
    io.to(roomChannel(chatId)).except(exceptRiderIds.map(riderChannel)).emit(event, payload);
  },
  enterRoom: (riderId, chatId) => io.in(riderChannel(riderId)).socketsJoin(roomChannel(chatId)),
  leaveRoom: (riderId, chatId) => io.in(riderChannel(riderId)).socketsLeave(roomChannel(chatId)),
  countSockets: () => io.of('/').sockets.size,
  dropRider: (riderId) => io.in(riderChannel(riderId)).disconnectSockets(),
  dropSession: (sessionId) => io.in(sessionChannel(sessionId)).disconnectSockets(),
  /** False also when a process that has just died fails to answer. */
  isPresent: (riderId) =>
    io
      .in(presenceChannel(riderId))
      .fetchSockets()
      .then(
        (sockets) => sockets.length > 0,
        () => false,
      ),
});
