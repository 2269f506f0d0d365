import { useRestore } from '../../hooks/useBilling';
import { showToast } from '../../services/toasts';

/** The props of a Restore button that says how it went. */
export function useRestoreAction(onRestored) {
  const restore = useRestore();

  function handleAnswer(entitlement) {
    if (!entitlement) return showToast({ message: 'This account has no subscription to restore.' });
    showToast({ message: 'Pro is restored', tone: 'good' });
    onRestored?.();
  }

  return {
    label: 'Restore purchases',
    variant: 'soft',
    busy: restore.isPending,
    onPress: () => restore.mutate(undefined, { onSuccess: handleAnswer }),
  };
}
