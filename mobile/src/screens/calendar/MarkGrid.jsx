import { useState } from 'react';
import { View } from 'react-native';

import { Column } from '../../components';
import { WeekdayNames, WeekRows } from '../../components/calendar/WeekGrid';
import { FIRST_WEEKDAY } from '../../utils/dates';
import { dateAtPoint, WEEK, weeksOf } from '../../utils/fortnight';
import { DayCell } from './DayCell';
import { DragFrom } from './DragFrom';
import { useBrush } from './useMarkEditor';

// How far a finger may slide before it is dragging.
const SLACK = 14;

/**
 * The fortnight, to tap or drag across. A drag up or down scrolls the screen, unless it starts on
 * a day with a brush picked.
 */
export function MarkGrid({ editor, days }) {
  const brushing = Boolean(useBrush(editor));
  const [size, setSize] = useState({ width: 1, height: 1 });
  const dates = days.map(({ date }) => date);
  const weeks = weeksOf(dates, FIRST_WEEKDAY);

  function renderDay(date) {
    const row = weeks.findIndex((week) => week.includes(date));
    const inGrid = ({ x, y }) => ({
      x: weeks[row].indexOf(date) / WEEK + x / size.width,
      y: row / weeks.length + y / size.height,
    });
    return (
      <DragFrom
        date={date}
        editor={editor}
        brushing={brushing}
        slack={SLACK}
        onMove={(point) => editor.dragTo(dateAtPoint(weeks, inGrid(point)), dates)}
      >
        <DayCell editor={editor} {...days[dates.indexOf(date)]} />
      </DragFrom>
    );
  }

  return (
    <Column gap="xs">
      <WeekdayNames weeks={weeks} />
      <View
        role="group"
        aria-label="My next 14 days"
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        <WeekRows weeks={weeks} renderDay={renderDay} />
      </View>
    </Column>
  );
}
