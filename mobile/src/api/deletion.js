import { showToast } from '../services/toasts';
import { createAccountStore, eraseOtherAccounts } from './accountStorage';
import { Failure } from './failure';
import { http } from './http';
import { currentSession, endSession } from './session';
import { onSocketConnect } from './socket';

const UNCONFIRMED =
  'No answer came, so your account may still be there. If it is deleted, you are signed out as soon as you have signal.';

// A deletion ends the session. So after a lost answer, the end of the session is the answer.
const useDeletion = createAccountStore('deletion', { unanswered: false });

export const isDeletionUnanswered = () => useDeletion.getState().unanswered;

export const forgetDeletion = () => useDeletion.setState({ unanswered: false });

export async function finishDeletion() {
  await endSession();
  await eraseOtherAccounts();
  showToast({ message: 'Your account is deleted', tone: 'good' });
}

export async function deleteAccount() {
  const isRepeat = isDeletionUnanswered();
  try {
    await http.delete('/me');
  } catch (failure) {
    if (!failure.retryable && !isRepeat) throw failure;
    if (currentSession()) {
      useDeletion.setState({ unanswered: true });
      throw new Failure({ code: failure.code, message: UNCONFIRMED });
    }
  }
  await finishDeletion();
}

onSocketConnect(() => {
  if (!isDeletionUnanswered()) return;
  forgetDeletion();
  showToast({ message: 'Your account was not deleted. You can try again now.', tone: 'caution' });
});
