import { cancelPlan, CHATS_KEY, confirmPlan, proposePlan } from '../api/chats';
import { wordsForFriend } from '../components/chat/planWords';
import { shareText } from '../services/share';
import { showToast } from '../services/toasts';
import { useAction } from './useAction';

const usePlanWrite = (write, chatId, options) =>
  useAction((plan) => write(chatId, plan), { invalidates: [CHATS_KEY], ...options });

export const useProposePlan = (chatId, options) => usePlanWrite(proposePlan, chatId, options);
export const useConfirmPlan = (chatId, options) => usePlanWrite(confirmPlan, chatId, options);
export const useCancelPlan = (chatId, options) => usePlanWrite(cancelPlan, chatId, options);

export function tellFriend(chat) {
  return shareText(wordsForFriend(chat)).then(
    ({ copied }) => copied && showToast({ message: 'Copied. Paste it to a friend.', tone: 'good' }),
    () => showToast({ message: 'Sharing is not available on this device.', tone: 'alarm' }),
  );
}
