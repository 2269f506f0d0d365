import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';

import { useDateIn } from '../../context/time';
import { clockTime, dayInUtc, dayWithYear, timeInUtc } from '../../utils/dates';
import { Button } from '../Button';
import { Sheet } from '../overlays/Sheet';
import { SelectBox } from './SelectBox';

const MODES = {
  date: {
    icon: 'calendar-blank-outline',
    toDate: dayInUtc,
    fromDate: (date) => date.toISOString().slice(0, 10),
    format: dayWithYear,
    usual: (today) => today,
    // Given only a maximum, Android's picker takes 1970 for the minimum.
    earliest: '1900-01-01',
  },
  time: {
    icon: 'clock-outline',
    toDate: timeInUtc,
    fromDate: (date) => date.toISOString().slice(11, 16),
    format: clockTime,
    usual: () => '09:00',
  },
};

/**
 * A day ('YYYY-MM-DD') or a time ('HH:mm') from the system's picker, which opens at `startAt`.
 * An `optional` one can be cleared.
 */
export function WhenBox({
  mode,
  label,
  value,
  onChange,
  min,
  max,
  startAt = min,
  optional,
  invalid,
}) {
  const { icon, toDate, fromDate, format, usual, earliest } = MODES[mode];
  const today = useDateIn();
  const [draft, setDraft] = useState(null);
  const [minimumDate, maximumDate] = [min ?? earliest, max].map((bound) => bound && toDate(bound));
  const picker = { mode, minimumDate, maximumDate, timeZoneName: 'UTC' };

  function handleOpen() {
    const opening = toDate(value || startAt || usual(today));
    if (Platform.OS !== 'android') return setDraft(opening);
    DateTimePickerAndroid.open({
      ...picker,
      value: opening,
      onChange: (event, picked) => event.type === 'set' && onChange(fromDate(picked)),
    });
  }

  function handleDone() {
    onChange(fromDate(draft));
    setDraft(null);
  }

  return (
    <>
      <SelectBox
        label={label}
        icon={icon}
        text={value && format(value)}
        invalid={invalid}
        onPress={handleOpen}
      />
      {optional && value && (
        <Button
          compact
          variant="plain"
          label={`Clear the ${mode}`}
          onPress={() => onChange(null)}
        />
      )}
      {draft && (
        <Sheet
          open
          title={label}
          onClose={() => setDraft(null)}
          footer={<Button label="Done" onPress={handleDone} />}
        >
          <DateTimePicker
            {...picker}
            display="spinner"
            value={draft}
            onChange={(_, picked) => setDraft(picked)}
          />
        </Sheet>
      )}
    </>
  );
}
