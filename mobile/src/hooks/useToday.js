import { useEffect } from 'react';

import { FIND_KEY, TURNOUT_KEY } from '../api/find';
import { CALENDAR_KEY } from '../api/marks';
import { queryClient } from '../api/queryClient';
import { RIDERS_KEY } from '../api/riders';
import { useDateIn } from '../context/time';

const DATED_KEYS = [CALENDAR_KEY, TURNOUT_KEY, FIND_KEY, RIDERS_KEY];

/** A resort's today. Once that is later than `answeredOn`, the dated answers are fetched again. */
export function useToday(resort, answeredOn) {
  const today = useDateIn(resort);
  const rolledOver = today > answeredOn;

  useEffect(() => {
    if (!rolledOver) return;
    for (const queryKey of DATED_KEYS)
      queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  }, [rolledOver, today]);

  return today;
}
