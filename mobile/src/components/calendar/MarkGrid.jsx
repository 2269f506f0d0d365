import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Column } from '..';
import { useBrush } from '../../hooks/useMarkEditor';
import { FIRST_WEEKDAY } from '../../utils/dates';
import { dateAtPoint, weeksOf } from '../../utils/fortnight';
import { DayCell } from './DayCell';
import { WeekdayNames, WeekRows } from './WeekGrid';

// How far a finger may slide before it is dragging.
const SLACK = [-14, 14];

/** The fortnight, to tap or drag across. Without a brush, a drag up or down scrolls the screen. */
export function MarkGrid({ editor, days }) {
  const brush = useBrush(editor);
  const [size, setSize] = useState({ width: 1, height: 1 });
  const dates = days.map(({ date }) => date);
  const weeks = weeksOf(dates, FIRST_WEEKDAY);
  const dateUnder = ({ x, y }) => dateAtPoint(weeks, { x: x / size.width, y: y / size.height });
  const follow = (event) => editor.dragTo(dateUnder(event), dates);

  const sideways = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX(SLACK)
    .onBegin((event) => editor.touch(dateUnder(event)))
    .onStart(follow)
    .onUpdate(follow)
    .onEnd((_, completed) => editor.endDrag(completed));

  return (
    <Column gap="xs">
      <WeekdayNames weeks={weeks} />
      {/* A gesture keeps thresholds that it no longer names, so each mode gets its own. */}
      <GestureDetector
        key={Boolean(brush)}
        gesture={brush ? sideways.activeOffsetY(SLACK) : sideways.failOffsetY(SLACK)}
        touchAction={brush ? 'none' : 'pan-y'}
      >
        <View
          role="group"
          aria-label="My next 14 days"
          collapsable={false}
          onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        >
          <WeekRows
            weeks={weeks}
            renderDay={(date) => <DayCell editor={editor} {...days[dates.indexOf(date)]} />}
          />
        </View>
      </GestureDetector>
    </Column>
  );
}
