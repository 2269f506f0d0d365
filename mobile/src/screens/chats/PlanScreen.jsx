import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { EmptyState, PushedScreen, QueryState } from '../../components';
import { useChat } from '../../hooks/useChats';
import { PlanDetails } from './PlanDetails';
import { PlanEditor } from './PlanEditor';

function Plan({ chat, today }) {
  const ahead = chat.plan && !chat.plan.past;
  // A plan that arrives while I am writing one does not take the form away.
  const [editing, setEditing] = useState(ahead ? null : 'new');

  if (editing || !ahead) {
    return <PlanEditor chat={chat} start={editing === 'change' ? chat.plan : null} />;
  }
  return <PlanDetails chat={chat} today={today} onEdit={setEditing} />;
}

export default function PlanScreen() {
  const { id } = useLocalSearchParams();
  const query = useChat(id);
  const chat = query.data?.plan === undefined ? undefined : query.data;

  if (chat?.open && chat.rider) return <Plan chat={chat} today={query.today} />;
  return (
    <PushedScreen title="Ride plan" backTo={`/chats/${id}`}>
      <QueryState query={{ ...query, data: chat }}>
        {() => (
          <EmptyState icon="lock-outline" title="A ride plan needs an open chat with a rider" />
        )}
      </QueryState>
    </PushedScreen>
  );
}
