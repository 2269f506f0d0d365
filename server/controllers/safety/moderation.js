import { Refusal } from '../../../rules/index.js';
import { lockingRiders } from '../shared/transactions.js';
import { reinstate, suspend } from './accountStatus.js';
import { hidingsOf, setHidden } from './hiddenContent.js';
import { tellAccused, tellReporter } from './moderationNews.js';
import { viewReports } from './reportViews.js';

const WARNING =
  'A moderator has warned you for breaking the community rules. Doing so again can get your account suspended.';

// An undo leaves the effect in force while one of the `holders` still has it.
const EFFECTS = {
  dismiss: () => 'done',
  async warn(tx, report, { inForce }) {
    await tellAccused(tx, report, `warning:${report._id}`, inForce && WARNING);
    return 'done';
  },
  async suspend(tx, _report, { inForce, holders, accounts }) {
    if (!inForce && holders.some(({ actions }) => actions.includes('suspend'))) return 'held';
    for (const rider of accounts) await (inForce ? suspend : reinstate)(tx, rider);
    return 'done';
  },
};

const hiding = (tx, report, { action, inForce, holders }) =>
  setHidden(tx, report, action, inForce, holders);

function effectOf(report, action) {
  if (Object.hasOwn(EFFECTS, action)) return EFFECTS[action];
  if (hidingsOf(report).has(action)) return hiding;
  throw new Refusal('not_found');
}

function stateAfter(actions) {
  if (actions.length === 0) return 'open';
  return actions.some((action) => action !== 'dismiss') ? 'actioned' : 'dismissed';
}

async function apply(tx, report, accused, { action, inForce, by }) {
  const accounts = accused ? await tx.db.riders.kinOf(accused) : [];
  const rest = report.actions.filter((other) => other !== action);
  const others = await tx.db.reports.othersActioned(
    accounts.map(({ _id }) => _id),
    report._id,
  );
  const holders = [...others, { ...report, actions: rest }];
  const outcome = await effectOf(report, action)(tx, report, {
    action,
    inForce,
    holders,
    accounts,
  });

  const actions = inForce ? [...rest, action] : rest;
  const state = stateAfter(actions);
  if (state !== report.state) await tellReporter(tx, report, state);
  const entry = { action, undo: !inForce, outcome, by, at: tx.clock.now() };
  return tx.db.reports.recordAction(report._id, { actions, state }, entry);
}

async function setAction(world, moderator, { id, action, seen }, inForce) {
  const found = await world.db.reports.byId(id);
  if (!found) throw new Refusal('not_found');
  const isAsAsked = ({ actions }) => actions.includes(action) === inForce;

  const saved = await lockingRiders(world, [found.accusedId], async (tx, accused) => {
    const report = await tx.db.reports.byId(id);
    if (isAsAsked(report) || seen < report.log.length) return report;
    return apply(tx, report, accused, { action, inForce, by: moderator.email });
  });
  const [report] = await viewReports(world, [saved]);
  if (!isAsAsked(saved)) throw new Refusal('report_changed', { report });
  return report;
}

export const takeAction = (world, moderator, input) => setAction(world, moderator, input, true);

export const undoAction = (world, moderator, input) => setAction(world, moderator, input, false);
