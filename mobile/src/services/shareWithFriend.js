import { shareText } from './share';
import { showToast } from './toasts';

export const shareWithFriend = (text) =>
  shareText(text).then(
    ({ copied }) => copied && showToast({ message: 'Copied. Paste it to a friend.', tone: 'good' }),
    () => showToast({ message: 'Sharing is not available on this device.', tone: 'alarm' }),
  );
