import { messageSchema } from '@ski-buddy/rules';

import { messageOutbox, saveDraft, useDrafts } from '../../api/messages';
import { reportFailure } from '../../api/reportFailure';

export const { retry: retryMessage, discard: discardMessage } = messageOutbox;

/** A chat's draft, and the ways to send it or a quick reply. */
export function useMessageDraft(chat) {
  const draft = useDrafts(({ byChat }) => byChat[chat.id] ?? '');
  const { data: text, error } = messageSchema.shape.text.safeParse(draft);
  const [issue] = error?.issues ?? [];
  const setDraft = (typed) => saveDraft(chat.id, typed);

  const queue = (words) =>
    messageOutbox.add({ chatId: chat.id, toId: chat.rider?.id, text: words });

  return {
    draft,
    setDraft,
    canSend: Boolean(text),
    problem: draft.trim() ? issue?.message : undefined,
    say: (words) => queue(words).catch(reportFailure),
    sendDraft() {
      setDraft('');
      queue(text).catch((failure) => {
        setDraft(draft);
        reportFailure(failure);
      });
    },
  };
}
