import { LIMITS, shiftDay, tripSchema } from '@ski-buddy/rules';
import { useWatch } from 'react-hook-form';

import {
  Button,
  Callout,
  Card,
  DayField,
  PushedScreen,
  ResortField,
  useSchemaForm,
} from '../../components';
import { ResortDayNote } from '../../components/calendar/ResortDayNote';
import { useOwnCalendar } from '../../hooks/useCalendar';
import { useMe } from '../../hooks/useMe';
import { useResortFinder } from '../../hooks/useResortFinder';
import { useResort } from '../../hooks/useResorts';
import { useToday } from '../../hooks/useToday';
import { useTripEditor } from '../../hooks/useTrips';
import { offerToClearMarks } from './offerToClearMarks';

const blankTripTo = (resortId = null) => ({ resortId, startDate: null, endDate: null });

/** Edits `trip`, or without one plans a new trip. */
export function TripEditor({ trip, suggestedResortId }) {
  const { homeResort } = useMe();
  const form = useSchemaForm(tripSchema, trip ?? blankTripTo(suggestedResortId));
  const { control } = form;
  const [resortId, startDate] = useWatch({ control, name: ['resortId', 'startDate'] });
  const finder = useResortFinder();
  const resort = useResort(resortId) ?? trip?.resort;
  const today = useToday(resort ?? homeResort);
  const ownCalendar = useOwnCalendar().data;
  const editor = useTripEditor({
    form,
    id: trip?.id,
    onSaved: (saved) => ownCalendar && offerToClearMarks(saved, ownCalendar),
  });

  return (
    <PushedScreen
      title={trip ? 'Edit trip' : 'New trip'}
      backTo="/trips"
      footer={<Button label="Save trip" busy={editor.saving} onPress={editor.submit} />}
    >
      <Card>
        <ResortField
          control={control}
          name="resortId"
          label="Resort"
          finder={finder}
          resort={resort}
        />
        {resort && <ResortDayNote resort={resort} color="inkSoft" />}
        <DayField
          control={control}
          name="startDate"
          label="First day"
          min={trip?.status === 'active' ? trip.startDate : today}
          max={shiftDay(today, LIMITS.daysAhead)}
        />
        <DayField
          control={control}
          name="endDate"
          label="Last day"
          min={startDate > today ? startDate : today}
        />
      </Card>
      <Callout icon="eye-outline">
        Riders at the resort will see you as visiting, and free all day, on these dates.
      </Callout>
    </PushedScreen>
  );
}
