import { isOn } from '../../components/events/eventFacts';
import { useEvents } from '../../hooks/useEvents';
import { useRides } from '../../hooks/useRides';
import { bySoonest } from '../../utils/lists';

/** My rides and the events that I have joined, soonest first. */
export function useComingUp() {
  const rides = useRides();
  const events = useEvents({ mine: true });
  return {
    data: rides.data && [...rides.data, ...events.items.filter(isOn)].sort(bySoonest),
    error: rides.error,
    loadMore: events.loadMore,
    refetch: () => Promise.all([rides.refetch(), events.refetch()]),
  };
}
