import { LIFETIMES } from '../../../rules/index.js';
import { mapPage } from '../../models/pages.js';
import { nameOf } from '../shared/riderViews.js';
import { loadRiders } from '../shared/visibility.js';

/** Everyone who asked me or wrote to me lately, even if they have since blocked me or left. */
export async function listPastContacts(world, me, input) {
  const since = new Date(world.clock.now() - LIFETIMES.evidence);
  const page = await world.db.requests.pageOfContacts(me._id, since, input);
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
