import { MINUTE, SECOND } from '@ski-buddy/rules';
import { useEffect } from 'react';

import { cachedMe, meQuery } from '../../api/accounts';
import { serverNow } from '../../api/clock';
import { queryClient } from '../../api/queryClient';
import { useMe } from '../../hooks/useMe';

// Timers sleep with the phone, so a long wait is taken in steps, with a look at the clock after each.
const LONGEST_STEP = MINUTE;
const SECOND_LOOK = 5 * SECOND;

/** The server has the last word, since Pro may have been renewed. Without it, Pro just ends. */
async function askWhetherLapsed() {
  await queryClient.fetchQuery({ ...meQuery, retry: false }).catch(() => {
    if (cachedMe()) queryClient.setQueryData(meQuery.queryKey, { ...cachedMe(), tier: 'free' });
  });
  if (cachedMe()?.tier === 'free') queryClient.invalidateQueries();
}

/** Ends Pro in the open app at the instant that it runs out. */
export function useLapse() {
  const { tier, proUntil } = useMe();

  useEffect(() => {
    if (tier !== 'pro') return;
    let timer;

    function look(pause = SECOND_LOOK) {
      const left = new Date(proUntil) - serverNow();
      if (left <= 0) askWhetherLapsed();
      const wait = Math.min(left > 0 ? left : pause, LONGEST_STEP);
      timer = setTimeout(() => look(left > 0 ? pause : 2 * wait), wait);
    }

    look();
    return () => clearTimeout(timer);
  }, [tier, proUntil]);
}
