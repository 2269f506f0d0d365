import { emailField, Refusal } from '../../../rules/index.js';
import { byId } from '../../models/record.js';
import { personIdOf } from '../../models/user.js';
import { authIdOf, mailboxIdOf } from '../../services/identities.js';
import { ageOf, nameOf } from '../shared/riderViews.js';
import { contentOf } from './hiddenContent.js';

/** A rider as a moderator sees them. `history` holds the actions under each report on them. */
function recordView(id, rider, history, now) {
  const actions = history?.actions ?? [];
  const timesOf = (name) => actions.flat().filter((action) => action.startsWith(name)).length;
  return {
    id,
    displayName: nameOf(rider),
    status: rider?.status ?? 'deleted',
    age: rider?.birthDate ? ageOf(rider, now) : null,
    joinedAt: rider?.createdAt ?? null,
    reports: actions.length,
    warnings: timesOf('warn'),
    hidings: timesOf('hide'),
  };
}

export async function viewReports(world, reports) {
  const [riders, histories] = await Promise.all([
    world.db.riders
      .byIds(reports.flatMap(({ accusedId, reporterId }) => [accusedId, reporterId]))
      .then(byId),
    world.db.reports.historyByPerson(reports.map(({ personId }) => personId)),
  ]);
  const party = (id) => ({
    id,
    displayName: nameOf(riders.get(id)),
    status: riders.get(id)?.status ?? 'deleted',
  });

  return reports.map(({ accusedId, personId, reporterId, ...report }) => ({
    id: report._id,
    targetType: report.targetType,
    content: contentOf(report),
    reason: report.reason,
    text: report.text,
    evidence: report.evidence,
    reporter: reporterId && party(reporterId),
    accused: recordView(
      accusedId,
      riders.get(accusedId),
      histories.get(personId),
      world.clock.now(),
    ),
    otherReports: histories.get(personId).actions.length - 1,
    state: report.state,
    actions: report.actions,
    log: report.log,
    createdAt: report.createdAt,
  }));
}

export async function listReports(world, _moderator, { state, riderId, ...page }) {
  const { reports, riders } = world.db;
  const [{ items, nextCursor }, openCount] = await Promise.all([
    riderId
      ? reports.pageOn(personIdOf(await riders.byId(riderId)), page)
      : reports.pageIn(state, page),
    reports.countOpen(),
  ]);
  return { items: await viewReports(world, items), nextCursor, openCount };
}

/** By the start of a name, or by any address of a mailbox. */
export async function lookUpRiders(world, _moderator, { q, limit }) {
  const { db, clock } = world;
  const { data: email } = emailField.safeParse(q);
  const riders = await (email
    ? db.riders.kinOf({ authId: authIdOf(world, email), mailboxId: mailboxIdOf(world, email) })
    : db.riders.named(q, limit));
  const histories = await db.reports.historyByPerson(riders.map(personIdOf));
  return {
    items: riders.map((rider) =>
      recordView(rider._id, rider, histories.get(personIdOf(rider)), clock.now()),
    ),
    nextCursor: null,
  };
}

export async function readEvidencePhoto({ db }, _moderator, { id }) {
  const photo = await db.evidencePhotos.byId(id);
  if (!photo) throw new Refusal('not_found');
  return photo.bytes.buffer;
}
