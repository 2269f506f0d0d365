import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { dayOf, noonOf } from '@ski-buddy/rules';
import { useState } from 'react';
import { Platform } from 'react-native';

import { clockTime, dateAtTime, dayWithYear } from '../../utils/dates';
import { Button } from '../Button';
import { Sheet } from '../overlays/Sheet';
import { SelectBox } from './SelectBox';

const MODES = {
  date: { icon: 'calendar-blank-outline', toDate: noonOf, fromDate: dayOf, format: dayWithYear },
  time: {
    icon: 'clock-outline',
    toDate: dateAtTime,
    fromDate: (date) => date.toTimeString().slice(0, 5),
    format: clockTime,
  },
};

/** A day ('YYYY-MM-DD') or a time ('HH:mm') from the system's picker, which opens at `startAt`. */
export function WhenBox({ mode, label, value, onChange, min, max, startAt = min, invalid }) {
  const { icon, toDate, fromDate, format } = MODES[mode];
  const [draft, setDraft] = useState(null);
  const picker = { mode, minimumDate: min && toDate(min), maximumDate: max && toDate(max) };

  function handleOpen() {
    const opening = value || startAt ? toDate(value || startAt) : new Date();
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
