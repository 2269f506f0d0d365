import { useWatch } from 'react-hook-form';

import { useAlbum } from './useAlbum';
import { useResortFinder } from './useResortFinder';
import { usePasses, useResort } from './useResorts';

/** Everything that the profile's fields read from the server or the phone. */
export function useProfileSources(form) {
  return {
    album: useAlbum(form),
    finder: useResortFinder(),
    homeResort: useResort(useWatch({ control: form.control, name: 'homeResortId' })),
    passes: usePasses(),
  };
}
