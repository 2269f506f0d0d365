import { useEffect, useId } from 'react';
import { create } from 'zustand';

import { Button } from '../Button';
import { Dialog } from './Dialog';

const useQuestion = create(() => ({ question: null, hosts: [] }));

/** Asks a yes-or-no question in a dialog, and resolves to the answer. */
export function confirm(question) {
  useQuestion.getState().question?.resolve(false);
  return new Promise((resolve) => useQuestion.setState({ question: { ...question, resolve } }));
}

const changeHosts = (change) => useQuestion.setState(({ hosts }) => ({ hosts: change(hosts) }));

/** iOS shows a modal only from inside the topmost one, so each sheet has a host and the last wins. */
export function ConfirmHost() {
  const id = useId();
  const question = useQuestion((state) => (state.hosts.at(-1) === id ? state.question : null));

  useEffect(() => {
    changeHosts((hosts) => [...hosts, id]);
    return () => changeHosts((hosts) => hosts.filter((host) => host !== id));
  }, [id]);

  if (!question) return null;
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
