import { ERRORS, opensPaywall } from '@ski-buddy/rules';
import Toast from 'react-native-toast-message';

import { openPaywall } from '../utils/paywall';
import { Failure } from './failure';

const [, UNEXPECTED] = ERRORS.server_fault;

/** Puts the failure's messages beside the fields that the form has. Says whether there were any. */
function showOnFields({ fields = {} }, form) {
  const known = Object.entries(fields)
    .map(([path, message]) => [path.split('.')[0], message])
    .filter(([name]) => name in form.getValues());
  known.forEach(([name, message], index) =>
    form.setError(name, { type: 'server', message }, { shouldFocus: index === 0 }),
  );
  return known.length > 0;
}

/** The one reaction to a failed write: the Paywall, errors beside a form's fields, or a toast. */
export function reportFailure(failure, form) {
  if (opensPaywall(failure.code)) {
    openPaywall(failure.code);
  } else if (!(form && showOnFields(failure, form))) {
    Toast.show({ type: 'error', text1: failure instanceof Failure ? failure.message : UNEXPECTED });
  }
}
