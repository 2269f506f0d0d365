import { turnoutQuery } from '../api/find';
import { ownCalendarQuery } from '../api/marks';
import { useScope } from './useScope';
import { useScreenQuery } from './useScreenQuery';

export const useOwnCalendar = () => useScreenQuery(ownCalendarQuery);

/** How many riders are free on each day at a resort, and which of my partners are. */
export const useTurnout = (resortId, filters = {}) =>
  useScreenQuery(turnoutQuery(resortId, { ...filters, scope: useScope().scope }));
