import { DAY, TRIAL_DAYS } from '../../rules/index.js';
import { createOnce, insertRecord } from '../models/creation.js';
import { relistEverywhere } from './rosters.js';
import { actingAs } from './transactions.js';

const entitlementView = ({ product, trial, expiresAt }) => ({ product, trial, expiresAt });

async function grant(tx, me, plan, clientKey) {
  const from = new Date(Math.max(tx.clock.now(), me.proUntil ?? 0));
  const trial = !me.trialUsed;
  const expiresAt = trial
    ? new Date(+from + TRIAL_DAYS * DAY)
    : await tx.store.charge({ rider: me, plan, from });

  await tx.db.User.updateOne({ _id: me._id }, { proUntil: expiresAt, trialUsed: true });
  await relistEverywhere(tx, me._id);
  tx.live.tell([me._id], 'me:update', {});
  const entitlement = { userId: me._id, product: plan, trial, expiresAt };
  return insertRecord(tx.db.Entitlement, { ...entitlement, clientKey });
}

export const purchase = (world, { _id }, { plan, clientId }) =>
  actingAs(world, [_id], async (tx, me) => {
    const create = (clientKey) => grant(tx, me, plan, clientKey);
    const { isNew, record } = await createOnce(tx.db.Entitlement, _id, clientId, create);
    return { isNew, answer: entitlementView(record) };
  });

export async function showEntitlement({ db, clock }, me) {
  const running = { userId: me._id, expiresAt: { $gt: clock.now() } };
  const latest = await db.Entitlement.findOne(running).sort({ expiresAt: -1 });
  return { entitlement: latest && entitlementView(latest), trialUsed: me.trialUsed };
}
