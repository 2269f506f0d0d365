const only = (...fields) => ({ _id: 0, ...Object.fromEntries(fields.map((field) => [field, 1])) });

/**
 * Where a rider's data is: for each part of the export, its model, the filter for their records, and
 * the fields that are theirs to have. Nothing says who declined, blocked or reported them.
 */
export const personalDataOf = ({ _id, authId }, chatIds) => ({
  profile: ['User', { _id }, { hiddenIds: 0, stamp: 0, clientKey: 0 }],
  photos: ['Photo', { authId }, { discardAt: 1 }],
  marks: ['Availability', { userId: _id }, only('resortId', 'date', 'slot', 'editedAt')],
  trips: ['Trip', { userId: _id }, only('resortId', 'startDate', 'endDate')],
  requestsSent: ['Request', { fromId: _id }, only('note', 'ride', 'createdAt')],
  requestsReceived: ['Request', { toId: _id }, only('ride', 'createdAt')],
  chats: ['Chat', { memberIds: _id }, { activeAt: 1, [`readSeq.${_id}`]: 1 }],
  messages: [
    'Message',
    { chatId: { $in: chatIds }, senderId: _id },
    only('chatId', 'text', 'createdAt'),
  ],
  roomMessages: ['Message', { senderId: _id, inRoom: true }, only('chatId', 'text', 'createdAt')],
  rides: [
    'Ride',
    { memberIds: _id },
    only('chatId', 'resortId', 'date', 'slot', 'time', 'meetPoint', 'confirmed', `wearing.${_id}`),
  ],
  eventsHosted: [
    'Event',
    { attendeeIds: _id, hostId: _id },
    only('title', 'resortId', 'startsAt', 'meetPoint', 'capacity', 'womenOnly', 'state'),
  ],
  eventsJoined: ['Event', { attendeeIds: _id, hostId: { $ne: _id } }, only('resortId', 'startsAt')],
  pin: ['Location', { _id }, only('lat', 'lng', 'updatedAt')],
  news: ['Notice', { riderId: _id }, only('kind', 'text', 'read', 'mailed', 'createdAt')],
  blocks: ['Block', { blockerId: _id }, only('blockedId', 'createdAt')],
  reportsFiled: ['Report', { reporterId: _id }, only('targetType', 'reason', 'text', 'createdAt')],
  moderatorActions: [
    'Report',
    { accusedId: _id, state: 'actioned' },
    only('targetType', 'actions'),
  ],
  purchases: ['Entitlement', { userId: _id }, only('product', 'trial', 'expiresAt')],
  sessions: ['Session', { authId }, only('lastUsedAt')],
  appleSignIns: ['AppleLink', { authId }, only('authId')],
});

export const personalDataQueries = (tableOf) => ({
  async of(rider) {
    const chatIds = await tableOf('Chat').distinct('_id', { memberIds: rider._id });
    const parts = {};
    for (const [name, [model, filter, projection]] of Object.entries(
      personalDataOf(rider, chatIds),
    )) {
      parts[name] = await tableOf(model).find(filter, { projection });
    }
    return parts;
  },
});
