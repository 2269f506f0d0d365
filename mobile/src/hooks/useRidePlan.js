import { cancelPlan, confirmPlan, proposePlan } from '../api/chats';
import { wordsForFriend } from '../components/chat/planWords';
import { shareText } from '../services/share';
import { showToast } from '../services/toasts';
import { useWrite } from './useWrite';

const usePlanWrite = (write, chatId, options) =>
  useWrite((plan) => write(chatId, plan), { invalidates: [['chats']], ...options });

export const useProposePlan = (chatId, options) => usePlanWrite(proposePlan, chatId, options);
export const useConfirmPlan = (chatId, options) => usePlanWrite(confirmPlan, chatId, options);
export const useCancelPlan = (chatId, options) => usePlanWrite(cancelPlan, chatId, options);

export function tellFriend(chat) {
  return shareText(wordsForFriend(chat)).then(
    ({ copied }) => copied && showToast({ message: 'Copied. Paste it to a friend.', tone: 'good' }),
    () => showToast({ message: 'Sharing is not available on this device.', tone: 'alarm' }),
  );
}
