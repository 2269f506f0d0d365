import { Linking } from 'react-native';

import { showToast } from './toasts';

/** Opens an address in the app that the phone has for it. */
export const openOutside = (url) =>
  Linking.openURL(url).catch(() =>
    showToast({ message: 'No app on this phone can open that.', tone: 'alarm' }),
  );
