import { windowFrom } from '@ski-buddy/rules';
import { useState } from 'react';

import { Chip, ChipGroup, ResortSheet, Row, Sheet } from '../../components';
import { AreaChip } from '../../components/calendar/AreaChip';
import { ResortDayNote } from '../../components/calendar/ResortDayNote';
import { useResortChoices } from '../../hooks/useResortChoices';
import { useScope } from '../../hooks/useScope';
import { useToday } from '../../hooks/useToday';
import { relativeDay } from '../../utils/dates';

const ANY_DAY = { value: null, label: 'Any day' };

/** Chips for `{ resort, date, mine }`. With `mine`, the resort and the day do not apply. */
export function EventFilters({ filters: { resort, date, mine }, onChange }) {
  const { finder, suggested } = useResortChoices(resort.id);
  const [choosing, setChoosing] = useState(null);
  const today = useToday(resort);
  const reach = useScope();
  const days = windowFrom(today).map((day) => ({ value: day, label: relativeDay(day, today) }));
  const opener = { variant: 'band', endIcon: 'chevron-down', 'aria-haspopup': 'dialog' };

  function handlePick(change) {
    setChoosing(null);
    onChange({ resort, date, mine, ...change });
  }

  return (
    <Row wrap>
      {!mine && <Chip {...opener} label={resort.name} onPress={() => setChoosing('resort')} />}
      {!mine && (
        <Chip
          {...opener}
          label={date ? relativeDay(date, today) : ANY_DAY.label}
          onPress={() => setChoosing('day')}
        />
      )}
      <Chip
        variant="band"
        role="checkbox"
        label="Mine"
        selected={mine}
        onPress={() => handlePick({ mine: !mine })}
      />
      {!mine && <AreaChip variant="band" resort={resort} {...reach} />}
      {!mine && <ResortDayNote resort={resort} />}
      <ResortSheet
        open={choosing === 'resort'}
        finder={finder}
        value={resort.id}
        suggested={suggested}
        onPick={(picked) => handlePick({ resort: picked })}
        onClose={() => setChoosing(null)}
      />
      <Sheet open={choosing === 'day'} title="Choose a day" onClose={() => setChoosing(null)}>
        <ChipGroup
          label="Day"
          options={[ANY_DAY, ...days]}
          value={date}
          onChange={(day) => handlePick({ date: day })}
        />
      </Sheet>
    </Row>
  );
}
