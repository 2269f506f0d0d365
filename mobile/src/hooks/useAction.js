import { useMutation } from '@tanstack/react-query';

import { invalidate } from '../api/queryClient';
import { reportFailure } from '../api/reportFailure';
import { currentSession } from '../api/session';

/**
 * A mutation that reports its own failure, beside the fields of `form` if one is given, and then
 * refetches the query keys in `invalidates`. An `onError` replaces the report.
 */
export function useAction(write, { form, invalidates = [], onSuccess, ...options } = {}) {
  return useMutation({
    mutationFn: (input) => write(input),
    onMutate: () => ({ session: currentSession() }),
    // An answer that outlives its session must not reach the next account's cache.
    onSuccess: (answer, input, { session }) =>
      session === currentSession() ? onSuccess?.(answer, input) : undefined,
    onError: (failure) => reportFailure(failure, form),
    onSettled: () => void invalidate(...invalidates),
    ...options,
  });
}
