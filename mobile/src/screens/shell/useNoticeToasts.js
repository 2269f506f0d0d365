import { SECOND } from '@ski-buddy/rules';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { onRiderGone } from '../../api/purge';
import { push } from '../../services/push';
import { dropToasts, queueToast } from '../../services/toasts';

const LOOK = { icon: 'bell-outline', tone: 'warm', duration: 6 * SECOND };

/** Shows what the push interface raises, unless it is about the chat in view. A tap goes there. */
export function useNoticeToasts() {
  const pathname = usePathname();

  useEffect(() => {
    const isInSight = ({ href }) => href === pathname && href.startsWith('/chats/');
    dropToasts(isInSight);
    return push.onNotification(({ body, ...notice }) => {
      const onPress = notice.href && (() => router.navigate(notice.href));
      if (!isInSight(notice)) queueToast({ ...LOOK, ...notice, message: body, onPress });
    });
  }, [pathname]);

  useEffect(() => {
    push.register();
    const stop = onRiderGone((id) => dropToasts(({ riderId }) => riderId === id));
    return () => {
      stop();
      dropToasts(() => true);
    };
  }, []);
}
