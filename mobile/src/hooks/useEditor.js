import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { goBack, useLeaveGuard } from '../components';
import { useWrite } from './useWrite';

/**
 * Saves a `form` that changes the record with this `id`, or without one creates a record. Then it
 * waits for `onSaved` and shows the record, which is under `path`.
 */
export function useEditor(save, { form, id, path, onSaved, ...options }) {
  const [clientId] = useState(() => randomUUID());
  const allowLeaving = useLeaveGuard(useFormState({ control: form.control }).isDirty);
  const { mutate, isPending } = useWrite(save, {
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
    submit: form.handleSubmit((fields) => mutate({ ...fields, ...(id ? { id } : { clientId }) })),
  };
}
