import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { goBack, useLeaveGuard } from '../components';
import { randomId } from '../utils/ids';
import { useChanges } from './useChanges';
import { useAction } from './useAction';

/**
 * Saves a `form` that changes the record with this `id`, or without one creates a record. Then it
 * waits for `onSaved` and shows the record, which is under `path`.
 */
export function useEditor({ create, change, form, id, path, onSaved, ...options }) {
  const tried = useRef(false);
  const changesIn = useChanges(form);
  const [clientId] = useState(() => randomId());
  const allowLeaving = useLeaveGuard(useFormState({ control: form.control }).isDirty);

  async function save(values) {
    if (id) return change(id, changesIn(values), values);
    const isRepeat = tried.current;
    tried.current = true;
    const made = await create({ ...values, clientId });
    // An earlier try may have arrived. That one is then the answer, without the corrections since.
    return isRepeat ? change(made.id, values, values) : made;
  }

  const { mutate, isPending } = useAction(save, {
    ...options,
    form,
    async onSuccess(saved) {
      await onSaved(saved);
      allowLeaving();
      if (id) goBack(`${path}/${id}`);
      else router.replace(`${path}/${saved.id}`);
    },
  });

  return {
    saving: isPending,
    submit: form.handleSubmit((values) => mutate(values)),
  };
}
