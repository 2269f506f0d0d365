import { MODERATOR_ACTIONS, Refusal } from '../../../rules/index.js';
import { nameOf } from '../shared/riderViews.js';
import { lockingRiders } from '../shared/transactions.js';
import { loadRiders } from '../shared/visibility.js';
import { reinstate, suspend } from './accountStatus.js';
import { contentOf, setContentHidden } from './hiddenContent.js';

async function viewReports(world, reports) {
  const accusedIds = reports.map((report) => report.accusedId);
  const [riders, counts] = await Promise.all([
    loadRiders(world, [...accusedIds, ...reports.map((report) => report.reporterId)]),
    world.db.reports.countByPerson(reports.map((report) => report.personId)),
  ]);
  const party = (id) => ({
    id,
    displayName: nameOf(riders.get(id)),
    status: riders.get(id)?.status ?? 'deleted',
  });

  return reports.map((report) => ({
    id: report._id,
    targetType: report.targetType,
    content: contentOf(report),
    reason: report.reason,
    text: report.text,
    evidence: report.evidence,
    reporter: party(report.reporterId),
    accused: party(report.accusedId),
    otherReports: counts.get(report.personId).count - 1,
    state: report.state,
    actions: report.actions,
    log: report.log,
    createdAt: report.createdAt,
  }));
}

/** Open reports oldest first, and handled ones newest first. */
export async function listReports(world, _session, { state, ...page }) {
  const { items, nextCursor } = await world.db.reports.pageIn(state, page);
  return { items: await viewReports(world, items), nextCursor };
}

/** The accused's account, and each account that they have made since deleting it. */
async function accountIdsOf({ db }, accusedId) {
  const rider = await db.riders.byId(accusedId);
  if (!rider) return [];
  return [accusedId, ...(rider.successorId ? await accountIdsOf({ db }, rider.successorId) : [])];
}

// An undo leaves the effect in force while another report still holds it.
const EFFECTS = {
  dismiss: () => {},
  async hide(tx, report, inForce) {
    const { _id, accusedId, targetId, requestId } = report;
    const others = await tx.db.reports.othersHolding('hide', [accusedId], _id);
    const isSame = (other) =>
      other.targetId === targetId &&
      contentOf(other) === contentOf(report) &&
      (contentOf(report) !== 'note' || other.requestId === requestId);
    const holders = others.filter(isSame).concat(inForce ? report : []);
    await setContentHidden(tx, report, holders);
  },
  async suspend(tx, { _id }, inForce, accounts) {
    const ids = accounts.map((rider) => rider._id);
    if (!inForce && (await tx.db.reports.othersHolding('suspend', ids, _id)).length > 0) return;
    for (const rider of accounts) await (inForce ? suspend : reinstate)(tx, rider);
  },
};

function stateAfter(actions) {
  if (actions.length === 0) return 'open';
  return actions.some((action) => action !== 'dismiss') ? 'actioned' : 'dismissed';
}

async function setAction(world, moderator, { id, action }, inForce) {
  const found = MODERATOR_ACTIONS.includes(action) && (await world.db.reports.byId(id));
  if (!found) throw new Refusal('not_found');

  const accountIds = await accountIdsOf(world, found.accusedId);
  const saved = await lockingRiders(world, accountIds, async (tx, ...accounts) => {
    const report = await tx.db.reports.byId(id);
    if (report.actions.includes(action) === inForce) return report;
    await EFFECTS[action](tx, report, inForce, accounts);

    const actions = report.actions
      .filter((other) => other !== action)
      .concat(inForce ? action : []);
    const entry = { action, undo: !inForce, by: moderator.email, at: tx.clock.now() };
    return tx.db.reports.recordAction(id, { actions, state: stateAfter(actions) }, entry);
  });
  return (await viewReports(world, [saved]))[0];
}

export const takeAction = (world, moderator, input) => setAction(world, moderator, input, true);

export const undoAction = (world, moderator, input) => setAction(world, moderator, input, false);
