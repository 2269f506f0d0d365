import { Column } from '../../components';
import { TripKey } from '../../components/calendar/TripKey';
import { CardInset, useWeekFits, WeekCard } from '../../components/calendar/WeekGrid';
import { Brushes, BrushHint } from './Brushes';
import { DayRow } from './DayRow';
import { EditorHeader } from './EditorHeader';
import { MarkGrid } from './MarkGrid';
import { Shortcuts } from './Shortcuts';

/** My 14 days at one resort, and every way to change them. */
export function MarkEditor({ editor, days, usualWeek, onSetUpUsualWeek }) {
  const fits = useWeekFits();
  const header = <EditorHeader editor={editor} days={days} />;
  const shortcuts = (
    <Shortcuts
      editor={editor}
      days={days}
      usualWeek={usualWeek}
      onSetUpUsualWeek={onSetUpUsualWeek}
    />
  );

  return fits ? (
    <WeekCard>
      <CardInset>{header}</CardInset>
      <MarkGrid editor={editor} days={days} />
      <TripKey days={days} />
      <Brushes editor={editor} />
      {shortcuts}
      <BrushHint editor={editor} />
    </WeekCard>
  ) : (
    <WeekCard>
      <CardInset>
        {header}
        {shortcuts}
        <Column gap="xxl">
          {days.map((day) => (
            <DayRow key={day.date} editor={editor} {...day} />
          ))}
        </Column>
      </CardInset>
    </WeekCard>
  );
}
