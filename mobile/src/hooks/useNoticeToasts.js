import { router } from 'expo-router';
import { useEffect } from 'react';

import { hideToast, showToast } from '../components';
import { push } from '../services/push';

function show({ title, body, href }) {
  const onPress = href ? () => router.navigate(href) : undefined;
  showToast({ title, message: body, icon: 'bell-outline', tone: 'warm', onPress });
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
