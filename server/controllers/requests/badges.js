/** The requests and direct messages that wait for me. Rooms are left out, or the badge would never clear. */
export async function countBadges({ db, clock }, me) {
  const [requests, chats] = await Promise.all([
    db.requests.countIncoming(me._id, clock.now()),
    db.chats.countUnreadDirect(me._id),
  ]);
  return { requests, chats };
}
