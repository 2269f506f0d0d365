import { useState } from 'react';
import { useFormState } from 'react-hook-form';

/**
 * A function from a form's values to those that the rider has changed, so that a save leaves alone
 * what another device has changed. A field that was sent once is always sent again, since that
 * save may have arrived without its answer.
 */
export function useChanges(form) {
  const [sent] = useState(() => new Set());
  const { defaultValues } = useFormState({ control: form.control });

  return function changesIn(values) {
    for (const [name, value] of Object.entries(values)) {
      if (JSON.stringify(value) !== JSON.stringify(defaultValues[name])) sent.add(name);
    }
    return Object.fromEntries([...sent].map((name) => [name, values[name]]));
  };
}
