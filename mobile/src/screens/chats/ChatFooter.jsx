import { router } from 'expo-router';

import { Callout } from '../../components';
import { Composer, QuickReplies } from '../../components/chat/Composer';
import { useKeyboardState } from '../../services/keyboard';
import { useMessageDraft } from './useMessageDraft';

function Closed({ chat: { rider, endedByMe } }) {
  if (!rider) return <Callout icon="lock-outline" title="This rider has deleted their account" />;
  return (
    <Callout
      icon="lock-outline"
      title={endedByMe ? 'You ended this connection' : 'This connection has ended'}
      action={{ label: 'View profile', onPress: () => router.push(`/riders/${rider.id}`) }}
    >
      The chat opens again only if a new request is accepted.
    </Callout>
  );
}

/** It holds the draft, so that typing renders nothing else. */
export function ChatFooter({ chat, onSent }) {
  const { draft, setDraft, problem, canSend, sendDraft, say } = useMessageDraft(chat);
  const typing = useKeyboardState(({ isVisible }) => isVisible) || draft !== '';
  if (!chat.open) return <Closed chat={chat} />;

  function handleSend() {
    sendDraft();
    onSent();
  }

  function handleSay(reply) {
    say(reply);
    onSent();
  }

  return (
    <>
      {chat.type === 'direct' && !typing && <QuickReplies onSay={handleSay} />}
      <Composer
        draft={draft}
        problem={problem}
        canSend={canSend}
        onChange={setDraft}
        onSend={handleSend}
      />
    </>
  );
}
