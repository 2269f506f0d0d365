import { SECOND } from '@ski-buddy/rules';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { push } from '../../services/push';
import { hideToast, showToast } from '../../services/toasts';

const LOOK = { icon: 'bell-outline', tone: 'warm', duration: 6 * SECOND };

function show({ title, body, href }) {
  const onPress = href ? () => router.navigate(href) : undefined;
  showToast({ ...LOOK, title, message: body, onPress });
}

/** Shows what the push interface raises. Tapping a notice goes to what it is about. */
export function useNoticeToasts() {
  useEffect(() => {
    push.register();
    const stop = push.onNotification(show);
    return () => {
      stop();
      hideToast();
    };
  }, []);
}
