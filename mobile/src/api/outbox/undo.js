import { SECOND } from '@ski-buddy/rules';

import { Failure } from '../failure';

// A write waits in the outbox while it can be undone, so it also survives bad signal and a restart.

export const undoDeadline = () => Date.now() + 6 * SECOND;

/** Call it first in a `send`. Before the deadline it has the outbox come back later. */
export function holdUntil(deadline) {
  const retryAfter = (deadline - Date.now()) / SECOND;
  if (retryAfter > 0) throw new Failure({ code: 'too_soon', retryAfter });
}
