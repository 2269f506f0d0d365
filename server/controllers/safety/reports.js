import { Refusal, spendRate } from '../../../rules/index.js';
import { createOnce } from '../shared/creation.js';
import { queueReport } from '../shared/reportQueue.js';
import { actingAs, inTransaction } from '../shared/transactions.js';
import { gatherEvidence, keepPhotosOf } from './evidence.js';

export async function fileReport(world, caller, { clientId, ...report }) {
  const { accusedId, ...evidence } = await gatherEvidence(world, caller, report);
  if (accusedId === caller._id) throw Refusal.ofField('targetId', 'You cannot report yourself.');
  const accused = (await world.db.riders.byId(accusedId)) ?? { _id: accusedId };

  const { isNew, record } = await actingAs(world, [caller._id], (tx, me) =>
    createOnce(tx.db.reports, me._id, clientId, async (clientKey) => {
      const reports = spendRate(me.tallies.reports, tx.rates.reports, tx.clock.now());
      await tx.db.riderWrites.saveTallies([{ _id: me._id, reports }]);
      return queueReport(tx, accused, { ...report, reporterId: me._id, evidence, clientKey });
    }),
  );
  return { isNew, answer: { id: record._id } };
}

/** A report of the moderator's own, so that they can act on a rider whom they looked up. */
export async function openCase(world, moderator, { riderId }) {
  const rider = await world.db.riders.byId(riderId);
  if (!rider) throw new Refusal('not_found');
  const evidence = { photoIds: await keepPhotosOf(world, rider) };
  const report = {
    evidence,
    reason: 'other',
    text: `Opened by ${moderator.email}.`,
    mailAt: undefined,
  };
  await inTransaction(world, (tx) => queueReport(tx, rider, report));
}
