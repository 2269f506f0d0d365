import { DAY, TRIAL_DAYS } from '../../../rules/index.js';
import { createOnce } from '../shared/creation.js';
import { actingAs } from '../shared/transactions.js';

const entitlementView = ({ product, trial, expiresAt }) => ({ product, trial, expiresAt });

async function grant(tx, me, plan, clientKey) {
  const from = new Date(Math.max(tx.clock.now(), me.proUntil ?? 0));
  const trial = !me.trialUsed;
  const expiresAt = trial
    ? new Date(+from + TRIAL_DAYS * DAY)
    : await tx.billing.charge({ rider: me, plan, from });

  await tx.db.riderWrites.change(me._id, { proUntil: expiresAt });
  await tx.db.riderWrites.useTrial(me);
  tx.live.tell([me._id], 'me:update', {});
  const entitlement = { userId: me._id, product: plan, trial, expiresAt };
  return tx.db.entitlements.add({ ...entitlement, clientKey });
}

export const purchase = (world, { _id }, { plan, clientId }) =>
  actingAs(world, [_id], async (tx, me) => {
    const create = (clientKey) => grant(tx, me, plan, clientKey);
    const { isNew, record } = await createOnce(tx.db.entitlements, _id, clientId, create);
    return { isNew, answer: entitlementView(record) };
  });

export async function showEntitlement({ db, clock }, me) {
  const latest = await db.entitlements.running(me._id, clock.now());
  return { entitlement: latest && entitlementView(latest), trialUsed: me.trialUsed };
}
