import { http } from '../api/http';
import { useScreenQuery } from './useScreenQuery';
import { useWrite } from './useWrite';

const moveMarks = (fromResortId) => http.post('/me/availability/move', { fromResortId });

/** Whether the rider has marks at a resort, and a way to move marks to the home resort. */
export function useMarksMove(resortId) {
  const { data } = useScreenQuery({
    queryKey: ['availability', 'at', resortId],
    queryFn: () => http.get('/me/availability', { params: { resortId } }),
  });
  const move = useWrite(moveMarks, { invalidates: [['availability'], ['company'], ['find']] });
  return { exist: data?.days.some(({ slot }) => slot) ?? true, moveFrom: move.mutate };
}
