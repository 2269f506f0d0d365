import { clientKeyOf } from '../../models/record.js';

/** What an earlier call with this clientId made, or else what `create` makes now. */
export async function createOnce(queries, ownerId, clientId, create) {
  const clientKey = clientKeyOf(ownerId, clientId);
  const earlier = clientKey && (await queries.byClientKey(clientKey));
  if (earlier) return { isNew: false, record: earlier };
  return { isNew: true, record: await create(clientKey) };
}
