import { SECOND } from '@ski-buddy/rules';

import { secrets } from '../services/secrets';
import { revokeToken } from './accounts';

// The tokens of sessions that have ended on this phone, until the server knows. They cannot wait in
// the outbox, which goes with its account.

const KEY = 'ended-sessions';
const RETRY_AFTER = 15 * SECOND;

let retry;

const readEnded = () =>
  secrets
    .getItem(KEY)
    .then((stored) => JSON.parse(stored) ?? [])
    .catch(() => []);

async function reviseEnded(revise) {
  await secrets.setItem(KEY, JSON.stringify(revise(await readEnded())));
}

export const stopSendingSignOuts = () => clearTimeout(retry);

/** Ends those sessions on the server, and with them the live pin. */
export async function sendSignOuts() {
  stopSendingSignOuts();
  for (const token of await readEnded()) {
    const failure = await revokeToken(token).catch((error) => error);
    if (failure?.retryable) {
      retry = setTimeout(sendSignOuts, RETRY_AFTER);
      return;
    }
    await reviseEnded((tokens) => tokens.filter((other) => other !== token));
  }
}

export async function queueSignOut(token) {
  await reviseEnded((tokens) => [...tokens, token]);
  sendSignOuts();
}
