import { useState } from 'react';

import { ActionMenu } from '../../components';
import { Arrivals } from '../../components/chat/Arrivals';
import { chatRows } from '../../components/chat/chatRows';
import { MessageList } from '../../components/chat/MessageList';
import { Opening } from '../../components/chat/Opening';
import { safetyActions } from '../../components/safety/SafetyButton';
import { useDateIn } from '../../context/time';
import { useMe } from '../../hooks/useMe';
import { tellFriend, useRides } from '../../hooks/useRides';
import { useSafety } from '../../hooks/useSafety';
import { viewProfile } from './ChatMenu';
import { discardMessage, retryMessage } from './useMessageDraft';
import { useReading } from './useReading';

function MessageMenu({ message: { id, sender }, inRoom, onClose, safety }) {
  const target = { targetType: 'message', targetId: id };
  return (
    <ActionMenu
      open
      title={sender.displayName}
      actions={[inRoom && viewProfile(sender), ...safetyActions({ rider: sender, target, safety })]}
      onClose={onClose}
    />
  );
}

export function Conversation({ ref, chat, chatIsFresh, history }) {
  const me = useMe();
  const today = useDateIn();
  const safety = useSafety();
  const rides = useRides(chat.id).data;
  const [atEnd, setAtEnd] = useState(true);
  const [chosen, setChosen] = useState(null);
  const unreadOnArrival = useReading({ chat, chatIsFresh, history, atEnd });
  const inRoom = chat.type !== 'direct';

  const { unsent, hasOlder, isLoadingOlder, loadOlder } = history;
  // Never opened and no signal: the list's preview is all there is to show.
  const messages = history.messages ?? [chat.lastMessage].filter(Boolean);

  return (
    <>
      <MessageList
        ref={ref}
        rows={chatRows({ messages, unsent, hasOlder, meId: me.id, unreadOnArrival })}
        opening={<Opening chat={chat} onTellFriend={() => tellFriend(chat.rider, rides)} />}
        older={{ exist: hasOlder, loading: isLoadingOlder, onLoad: loadOlder }}
        unread={chat.unread}
        today={today}
        inRoom={inRoom}
        atEnd={atEnd}
        onAtEnd={setAtEnd}
        onOptions={setChosen}
        onRetry={retryMessage}
        onDiscard={discardMessage}
      />
      {history.isFresh && !inRoom && <Arrivals newest={messages.at(-1)} meId={me.id} />}
      {chosen && (
        <MessageMenu
          message={chosen}
          inRoom={inRoom}
          safety={safety}
          onClose={() => setChosen(null)}
        />
      )}
    </>
  );
}
