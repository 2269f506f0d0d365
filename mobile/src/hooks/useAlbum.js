import { LIMITS } from '@ski-buddy/rules';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { discardUploads, uploadPhoto } from '../api/photos';
import { pickPhotos } from '../services/photoLibrary';
import { useAction } from './useAction';

// One call at a time, so that photos keep the order they were picked in, and a discard comes last.
const IN_TURN = { id: 'photos' };

/** The photos of a profile form, which holds `photos` to show and their `photoIds` to send. */
export function useAlbum(form) {
  const photos = useWatch({ control: form.control, name: 'photos' });
  const [uploading, setUploading] = useState(0);

  function change(next) {
    form.setValue('photos', next);
    const ids = next.map(({ id }) => id);
    form.setValue('photoIds', ids, { shouldDirty: true, shouldValidate: true });
  }

  const upload = useAction(uploadPhoto, {
    onSuccess: (photo) => change([...form.getValues('photos'), photo]),
    onSettled: () => setUploading((count) => count - 1),
    scope: IN_TURN,
  });
  const discard = useAction(discardUploads, { onSuccess: () => change([]), scope: IN_TURN });

  const room = LIMITS.photos - photos.length - uploading;
  const pick = useAction(pickPhotos, {
    onSuccess(assets) {
      const fitting = assets.slice(0, room);
      setUploading((count) => count + fitting.length);
      fitting.forEach((asset) => upload.mutate(asset));
    },
  });

  return {
    photos,
    uploading,
    room,
    change,
    add: () => pick.mutate(room),
    discardUploads: () => discard.mutate(),
    /** Takes out the photos that a refused save names as gone. */
    dropMissing({ details }) {
      const missing = details?.missingPhotoIds;
      if (missing) change(form.getValues('photos').filter(({ id }) => !missing.includes(id)));
    },
  };
}
