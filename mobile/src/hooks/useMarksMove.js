import { moveMarks } from '../api/marks';
import { useOwnCalendar } from './useCalendar';
import { useWrite } from './useWrite';

/** Whether the rider may have marks at a resort, and a way to move marks to the home resort. */
export function useMarksMove(resortId) {
  const calendar = useOwnCalendar().data?.calendar;
  const move = useWrite(moveMarks, { invalidates: [['availability'], ['company'], ['find']] });
  const exist = calendar?.some((day) => day.resortId === resortId && !day.visiting) ?? true;
  return { exist, moveFrom: move.mutate };
}
