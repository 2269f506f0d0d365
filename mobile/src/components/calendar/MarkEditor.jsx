import { Column } from '..';
import { Brushes, BrushHint } from './Brushes';
import { DayRow } from './DayRow';
import { EditorHeader } from './EditorHeader';
import { LostEdits } from './LostEdits';
import { MarkGrid } from './MarkGrid';
import { Shortcuts } from './Shortcuts';
import { UsualWeekOffer } from './UsualWeekOffer';
import { CardInset, useWeekFits, WeekCard } from './WeekGrid';

/** My 14 days at one resort, and every way to change them. */
export function MarkEditor({ editor, days, usualWeek, onSetUpUsualWeek }) {
  const fits = useWeekFits();
  const header = <EditorHeader editor={editor} days={days} />;
  const notes = (
    <>
      <LostEdits />
      <UsualWeekOffer editor={editor} days={days} usualWeek={usualWeek} />
    </>
  );
  const shortcuts = (
    <Shortcuts
      editor={editor}
      days={days}
      usualWeek={usualWeek}
      onSetUpUsualWeek={onSetUpUsualWeek}
    />
  );

  // Notes come and go, so they sit under the grid, where they cannot move a day from under a thumb.
  return fits ? (
    <WeekCard>
      <CardInset>{header}</CardInset>
      <MarkGrid editor={editor} days={days} />
      {notes}
      <Brushes editor={editor} />
      {shortcuts}
      <BrushHint editor={editor} />
    </WeekCard>
  ) : (
    <WeekCard>
      <CardInset>
        {header}
        {notes}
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
