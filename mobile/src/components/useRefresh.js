import { useState } from 'react';

import { useOnline } from '../context/online';

/** Pull-to-refresh props that spin for a pull only, and not for a refetch in the background. */
export function useRefresh(refetch) {
  const online = useOnline();
  const [pulled, setPulled] = useState(false);

  async function handleRefresh() {
    setPulled(true);
    await refetch();
    setPulled(false);
  }

  return refetch ? { refreshing: pulled && online, onRefresh: handleRefresh } : undefined;
}
