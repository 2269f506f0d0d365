import { LIMITS, shiftDay } from '@ski-buddy/rules';
import { useWatch } from 'react-hook-form';

import {
  Button,
  Card,
  DayField,
  PushedScreen,
  ResortField,
  SwitchField,
  TextField,
  TimeField,
  useSchemaForm,
} from '../../components';
import { ResortDayNote } from '../../components/calendar/ResortDayNote';
import { useEventEditor } from '../../hooks/useEvents';
import { useMe, usePerks } from '../../hooks/useMe';
import { useResortFinder } from '../../hooks/useResortFinder';
import { useResort } from '../../hooks/useResorts';
import { useToday } from '../../hooks/useToday';
import { counted } from '../../utils/words';
import { blankEventAt, eventFormSchema, formValuesOf } from './eventForm';
import { EVENTS_TAB } from './paths';

const { min: FEWEST, max: MOST } = LIMITS.eventCapacity;

function subtitleFor(event, { eventsPerWeek }) {
  if (event) return 'Riders who are going will be told';
  if (eventsPerWeek < Infinity) return `${counted(eventsPerWeek, 'event')} a week is free`;
}

/** Edits `event`, or without one hosts a new event at the `suggested` resort and date. */
export function EventEditor({ event, suggested }) {
  const { homeResort, gender } = useMe();
  const perks = usePerks();
  const form = useSchemaForm(
    eventFormSchema,
    event ? formValuesOf(event) : blankEventAt(suggested.resortId ?? homeResort.id, suggested.date),
  );
  const { control } = form;
  const resort = useResort(useWatch({ control, name: 'resortId' })) ?? event?.resort;
  const today = useToday(resort ?? homeResort);
  const finder = useResortFinder();
  const editor = useEventEditor({ form, id: event?.id });

  return (
    <PushedScreen
      title={event ? 'Edit event' : 'Host an event'}
      subtitle={subtitleFor(event, perks)}
      backTo={EVENTS_TAB}
      footer={
        <Button
          label={event ? 'Save changes' : 'Create event'}
          busy={editor.saving}
          onPress={editor.submit}
        />
      }
    >
      <Card>
        <TextField control={control} name="title" label="Title" limit={LIMITS.eventTitle.max} />
        <ResortField
          control={control}
          name="resortId"
          label="Resort"
          finder={finder}
          resort={resort}
        />
        <TextField
          control={control}
          name="meetPoint"
          label="Meeting point"
          hint="Somewhere public, such as a lift station."
          limit={LIMITS.meetPoint}
        />
        <DayField
          control={control}
          name="date"
          label="Day"
          min={today}
          max={shiftDay(today, LIMITS.daysAhead)}
        />
        {resort && <ResortDayNote resort={resort} color="inkSoft" />}
        <TimeField
          control={control}
          name="time"
          label="Start time"
          hint="Local time at the resort."
        />
        <TextField
          control={control}
          name="capacity"
          label="Number of riders"
          hint={`From ${FEWEST} to ${MOST}, counting you.`}
          numeric
        />
        {gender === 'woman' && (
          <SwitchField
            control={control}
            name="womenOnly"
            title="Women only"
            detail="Only women can join, or see where you meet. Gender is self-declared."
          />
        )}
      </Card>
    </PushedScreen>
  );
}
