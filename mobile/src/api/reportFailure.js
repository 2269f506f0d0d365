import { ERRORS, opensPaywall, SECOND } from '@ski-buddy/rules';

import { showToast } from '../services/toasts';
import { openPaywall } from '../utils/paywall';
import { Failure } from './failure';

const [, UNEXPECTED] = ERRORS.server_fault;

/** Puts the failure's messages beside the fields that the form has. */
function showOnFields({ fields = {} }, form) {
  const known = Object.entries(fields)
    .map(([path, message]) => [path.split('.')[0], message])
    .filter(([name]) => name in form.getValues());
  known.forEach(([name, message], index) =>
    form.setError(name, { type: 'server', message }, { shouldFocus: index === 0 }),
  );
}

/**
 * The one reaction to a failed write: the Paywall, or a toast. A `form` shows it beside the field
 * too, which may be scrolled out of sight.
 */
export function reportFailure(failure, form) {
  if (opensPaywall(failure.code)) {
    openPaywall(failure.code);
  } else {
    if (form) showOnFields(failure, form);
    const message = failure instanceof Failure ? failure.message : UNEXPECTED;
    showToast({ message, tone: 'alarm', duration: 6 * SECOND });
  }
}
