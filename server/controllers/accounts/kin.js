import { LIFETIMES, Refusal } from '../../../rules/index.js';
import { mailboxIdOf } from '../../services/identities.js';
import { suspensionWords } from '../shared/sessions.js';

/** A deleted account leaves a trace for a year. */
const isRemembered = ({ deletedAt }, now) =>
  !deletedAt || now - deletedAt < LIFETIMES.deletedAccountTrace;

/** The `mailboxId` of a sign-in, and its `kin`: the mailbox's accounts. Refuses a suspended mailbox. */
export async function requireGoodMailbox(world, { authId, email }) {
  const mailboxId = email ? mailboxIdOf(world, email) : authId;
  const accounts = await world.db.riders.kinOf({ authId, mailboxId });
  const kin = accounts.filter((account) => isRemembered(account, world.clock.now()));
  if (kin.some(({ suspended }) => suspended))
    throw new Refusal('suspended', { message: suspensionWords(world) });
  return { mailboxId, kin };
}
