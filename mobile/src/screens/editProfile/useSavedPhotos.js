import { useEffect, useRef } from 'react';

const notIn = (photos) => (photo) => !photos.some(({ id }) => id === photo.id);

/** Brings photos that another device adds or removes into the open form, so Save undoes neither. */
export function useSavedPhotos(saved, form, album) {
  const known = useRef(saved);

  useEffect(() => {
    if (saved === known.current) return;
    const shown = form.getValues('photos');
    const removed = known.current.filter(notIn(saved));
    const added = saved.filter(notIn([...known.current, ...shown]));
    known.current = saved;
    form.resetField('photos', { defaultValue: saved });
    form.resetField('photoIds', { defaultValue: saved.map(({ id }) => id) });
    album.change([...shown.filter(notIn(removed)), ...added]);
  }, [saved, form, album]);
}
