import { LIMITS } from '@ski-buddy/rules';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { pickPhotos } from '../services/photoLibrary';
import { usePhotoUpload } from './useMe';
import { useResortFinder } from './useResortFinder';
import { usePasses, useResort } from './useResorts';
import { useWrite } from './useWrite';

/** The form holds `photos` to show, and their `photoIds` to send. */
function useAlbum(form) {
  const photos = useWatch({ control: form.control, name: 'photos' });
  const [uploading, setUploading] = useState(0);

  function change(next) {
    form.setValue('photos', next);
    const ids = next.map(({ id }) => id);
    form.setValue('photoIds', ids, { shouldDirty: true, shouldValidate: true });
  }

  const upload = usePhotoUpload({
    onSuccess: (photo) => change([...form.getValues('photos'), photo]),
    onSettled: () => setUploading((count) => count - 1),
    // One at a time, so that they keep the order they were picked in.
    scope: { id: 'photos' },
  });

  const room = LIMITS.photos - photos.length - uploading;
  const pick = useWrite(pickPhotos, {
    onSuccess(assets) {
      const fitting = assets.slice(0, room);
      setUploading((count) => count + fitting.length);
      fitting.forEach((asset) => upload.mutate(asset));
    },
  });

  return { photos, uploading, room, change, add: () => pick.mutate(room) };
}

/** Everything that the profile's fields read from the server or the phone. */
export function useProfileSources(form) {
  return {
    album: useAlbum(form),
    finder: useResortFinder(),
    homeResort: useResort(useWatch({ control: form.control, name: 'homeResortId' })),
    passes: usePasses().data ?? [],
  };
}
