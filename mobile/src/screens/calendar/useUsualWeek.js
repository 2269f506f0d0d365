import { useEffect } from 'react';

import { useOfferedThrough } from '../../api/preferences';
import { useChangeMe, useMe } from '../../hooks/useMe';

/** The rider's usual week, and which dates of a resort's window it has not been offered for. */
export function useUsualWeek(resortId, dates) {
  const { usualWeek } = useMe();
  const offeredThrough = useOfferedThrough((byResort) => byResort[resortId]);
  const lastDate = dates.at(-1);
  const change = useChangeMe({ onSuccess: () => useOfferedThrough.setState({ [resortId]: '' }) });

  // A week that was saved on another phone is offered from tomorrow's new day on.
  useEffect(() => {
    if (offeredThrough === undefined) useOfferedThrough.setState({ [resortId]: lastDate });
  }, [offeredThrough, resortId, lastDate]);

  return {
    slots: usualWeek,
    newDates: dates.filter((date) => date > offeredThrough),
    settleOffer: () => useOfferedThrough.setState({ [resortId]: lastDate }),
    saving: change.isPending,
    save: (slots, onSuccess) =>
      change.mutate({ usualWeek: slots.some(Boolean) ? slots : null }, { onSuccess }),
  };
}
