import { memo } from 'react';

import { Badge, ChipGroup, Column, Row, Words } from '../../components';
import { dayDetails, spoken, unmarkedLabel } from '../../components/calendar/dayWords';
import { optionsOf, SLOT_LABELS } from '../../config/labels';
import { longDay } from '../../utils/dates';
import { useMark } from './useMarks';

/** One day where the grid does not fit. Each slot is a choice of its own. */
export const DayRow = memo(function DayRow({ editor, ...day }) {
  const { date, isToday, saved } = day;
  const { slot, waiting } = useMark(editor.resortId, date, saved);
  return (
    <Column gap="sm">
      <Row wrap>
        <Words variant="strong">{longDay(date)}</Words>
        {isToday && <Badge label="Today" />}
        {waiting && <Badge label="Waiting" icon="clock-outline" tone="caution" />}
      </Row>
      <Words variant="small" color="inkSoft">
        {spoken(...dayDetails(day))}
      </Words>
      <ChipGroup
        label={longDay(date)}
        options={[...optionsOf(SLOT_LABELS), { value: null, label: unmarkedLabel(day) }]}
        value={slot}
        onChange={(choice) => editor.set(date, choice)}
      />
    </Column>
  );
});
