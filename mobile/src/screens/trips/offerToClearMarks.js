import { queueMarks } from '../../api/marks';
import { confirm } from '../../components';
import { sameDay } from '../../components/requests/RideChoices';
import { offerToCallOff } from '../../hooks/useRides';
import { counted } from '../../utils/words';

/** A trip leaves my marks at other resorts as they are, so I would seem to be in two places. */
export async function offerToClearMarks(trip, { calendar, resorts }) {
  const clashes = calendar.filter(
    ({ resortId, date, visiting }) =>
      !visiting && resortId !== trip.resortId && trip.startDate <= date && date <= trip.endDate,
  );
  if (clashes.length === 0) return;

  const marksAt = (resort) => clashes.filter(({ resortId }) => resortId === resort.id);
  const elsewhere = resorts.filter((resort) => marksAt(resort).length > 0);
  const names = elsewhere.map(({ name }) => name).join(' and ');
  const days = counted(new Set(clashes.map(({ date }) => date)).size, 'day');
  const sure = await confirm({
    icon: 'calendar-remove-outline',
    title: 'Clear your days elsewhere?',
    message: `Your trip is saved. On ${days} of it you are also marked as free at ${names}.`,
    confirmLabel: 'Clear them',
    cancelLabel: 'Keep them',
  });
  if (!sure) return;

  for (const resort of elsewhere) {
    const cleared = marksAt(resort).map(({ date }) => ({ date, slot: null }));
    queueMarks(resort.id, cleared);
  }
  await offerToCallOff((ride) => clashes.some((day) => sameDay(day, ride)));
}
