import { weekdayOf } from '@ski-buddy/rules';
import { useState } from 'react';

import { Card, ListRow } from '../../components';
import { slotWords } from '../../components/calendar/dayWords';
import { UsualWeekSheet } from '../../components/calendar/UsualWeekSheet';
import { FIRST_WEEKDAY, shortWeekday } from '../../utils/dates';
import { usualDaysIn, WEEK, weeksOf } from '../../utils/fortnight';
import { MarkEditor } from './MarkEditor';

const summaryOf = (week, slots) =>
  usualDaysIn(week, slots)
    .map(({ date, slot }) => `${shortWeekday(date)} ${slotWords(slot)}`)
    .join(', ');

/** The editor for one resort's days, with the usual week that fills them. */
export function MyDays({ editor, days, usualWeek }) {
  const dates = days.map(({ date }) => date);
  const [draft, setDraft] = useState(null);
  const [, week] = weeksOf(dates, FIRST_WEEKDAY);

  // A first usual week starts from the seven days that the rider is looking at.
  function handleEditUsualWeek() {
    const mondayFirst = dates
      .slice(0, WEEK)
      .sort((one, other) => weekdayOf(one) - weekdayOf(other));
    setDraft(usualWeek.slots ?? mondayFirst.map(editor.markOf));
  }

  return (
    <>
      <MarkEditor
        editor={editor}
        days={days}
        usualWeek={usualWeek}
        onSetUpUsualWeek={handleEditUsualWeek}
      />
      <Card variant="rows">
        <ListRow
          icon="calendar-sync-outline"
          tone="warm"
          title="My usual week"
          detail={
            usualWeek.slots
              ? summaryOf(week, usualWeek.slots)
              : 'Set it once, then fill new days with one tap.'
          }
          aria-haspopup="dialog"
          onPress={handleEditUsualWeek}
        />
      </Card>
      {draft && (
        <UsualWeekSheet
          week={week}
          initial={draft}
          saving={usualWeek.saving}
          onSave={usualWeek.save}
          onClose={() => setDraft(null)}
        />
      )}
    </>
  );
}
