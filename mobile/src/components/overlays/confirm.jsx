import { create } from 'zustand';

import { Button } from '../Button';
import { Dialog } from './Dialog';
import { createPile } from './pile';

const useQuestion = create(() => ({ question: null }));
const useIsCovered = createPile();

/** Asks a yes-or-no question in a dialog, and resolves to the answer. */
export function confirm(question) {
  useQuestion.getState().question?.resolve(false);
  return new Promise((resolve) => useQuestion.setState({ question: { ...question, resolve } }));
}

/** iOS shows a modal only from inside the topmost one, so each sheet has a host and the last wins. */
export function ConfirmHost() {
  const question = useQuestion((state) => state.question);
  const covered = useIsCovered();
  if (!question || covered) return null;
  const { title, message, icon, confirmLabel, cancelLabel = 'Cancel', danger, resolve } = question;

  function answer(yes) {
    useQuestion.setState({ question: null });
    resolve(yes);
  }

  return (
    <Dialog
      title={title}
      message={message}
      icon={icon}
      tone={danger ? 'alarm' : 'warm'}
      onClose={() => answer(false)}
    >
      <Button
        label={confirmLabel}
        variant={danger ? 'danger' : 'primary'}
        onPress={() => answer(true)}
      />
      <Button label={cancelLabel} variant="soft" onPress={() => answer(false)} />
    </Dialog>
  );
}
