import { router } from 'expo-router';
import { useState } from 'react';

import { EmptyState } from '../../components';
import { DeclinedRequest, IncomingRequest } from '../../components/requests/RequestRows';
import { useDeclines, useRequestBox } from './useRequests';

export function useIncomingList(cardProps, steps) {
  const query = useRequestBox('incoming');
  const { undoableIds, decline, undo } = useDeclines();
  const [unfoldedIds, setUnfoldedIds] = useState([]);

  function renderItem(request) {
    const { id, rider } = request;
    if (undoableIds.includes(id)) {
      return <DeclinedRequest request={request} onUndo={() => undo(request)} />;
    }
    return (
      <IncomingRequest
        {...cardProps(request)}
        busy={steps.busyIds.includes(rider.id)}
        onUnfold={unfoldedIds.includes(id) ? null : () => setUnfoldedIds([...unfoldedIds, id])}
        onAccept={() => steps.accept(request)}
        onDecline={() => decline(request)}
      />
    );
  }

  const empty = (
    <EmptyState
      icon="inbox-outline"
      title="No requests waiting"
      message="Riders find you on the days you mark. Nobody can message you until you accept."
      action={{ label: 'Mark my free days', onPress: () => router.navigate('/calendar') }}
    />
  );
  return { query, renderItem, empty };
}
