import { LIFETIMES } from '../../rules/index.js';
import { mapPage, pageByOffset } from '../models/pages.js';
import { nameOf } from './riderViews.js';
import { loadRiders } from './visibility.js';

/** A pipeline on the requests: who asked or wrote to a rider since then, latest first. */
function contactsOf(riderId, since) {
  const writers = [
    { $match: { memberIds: riderId, activeAt: { $gt: since } } },
    { $project: { sent: { $objectToArray: '$lastSentAt' } } },
    { $unwind: '$sent' },
    { $project: { fromId: '$sent.k', at: '$sent.v' } },
    { $match: { fromId: { $ne: riderId }, at: { $gt: since } } },
  ];
  return [
    { $match: { toId: riderId, createdAt: { $gt: since } } },
    { $project: { fromId: 1, at: '$createdAt', request: { at: '$createdAt', id: '$_id' } } },
    { $unionWith: { coll: 'chats', pipeline: writers } },
    { $group: { _id: '$fromId', at: { $max: '$at' }, request: { $max: '$request' } } },
    { $sort: { at: -1, _id: 1 } },
  ];
}

/** Everyone who asked me or wrote to me lately, even if they have since blocked me or left. */
export async function listPastContacts(world, me, input) {
  const since = new Date(world.clock.now() - LIFETIMES.evidence);
  const page = await pageByOffset(world.db.Request, contactsOf(me._id, since), input);
  const riders = await loadRiders(
    world,
    page.items.map(({ _id }) => _id),
  );
  return mapPage(page, ({ _id, at, request }) => ({
    id: _id,
    displayName: nameOf(riders.get(_id)),
    requestId: request?.id ?? null,
    at,
  }));
}
