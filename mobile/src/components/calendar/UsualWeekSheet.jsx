import { nextSlot, profileChangeSchema, weekdayOf } from '@ski-buddy/rules';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button, ChipGroup, Field, HalfDayTile, Sheet, useSchemaForm, Words } from '..';
import { space } from '../../theme';
import { longWeekday, shortWeekday } from '../../utils/dates';
import { DayButton } from './DayButton';
import { SLOT_CHOICES, slotWords, spoken } from './dayWords';
import { useWeekFits } from './WeekGrid';

const SCHEMA = profileChangeSchema.pick({ usualWeek: true });

function WeekdayTile({ date, slot, onChange }) {
  return (
    <View style={styles.weekday}>
      <DayButton
        repeatable
        label={spoken(longWeekday(date), slotWords(slot))}
        onPress={() => onChange(nextSlot(slot))}
        style={styles.tile}
      >
        <Words variant="caption" centred>
          {shortWeekday(date)}
        </Words>
        <HalfDayTile size="large" slot={slot} />
      </DayButton>
    </View>
  );
}

function WeekdayChoices({ date, slot, onChange }) {
  const label = longWeekday(date);
  return (
    <Field label={label}>
      <ChipGroup label={label} options={SLOT_CHOICES} value={slot} onChange={onChange} />
    </Field>
  );
}

/** Shown while mounted. `week` is any seven dates in the phone's order, for their weekdays. */
export function UsualWeekSheet({ week, initial, saving, onSave, onClose }) {
  const fits = useWeekFits();
  const form = useSchemaForm(SCHEMA, { usualWeek: initial });
  const { field } = useController({ control: form.control, name: 'usualWeek' });
  const Weekday = fits ? WeekdayTile : WeekdayChoices;
  const save = form.handleSubmit(({ usualWeek }) => onSave(usualWeek, onClose));

  function handleChange(date, slot) {
    field.onChange(field.value.map((kept, weekday) => (weekday === weekdayOf(date) ? slot : kept)));
  }

  return (
    <Sheet
      open
      title="My usual week"
      onClose={onClose}
      footer={<Button label="Save my usual week" busy={saving} onPress={save} />}
    >
      <Words color="inkSoft">
        When do you normally ride? As new days come up, one tap fills them from this. Nothing is
        marked until you tap.
      </Words>
      <View style={fits ? styles.row : styles.list}>
        {week.map((date) => (
          <Weekday
            key={date}
            date={date}
            slot={field.value[weekdayOf(date)]}
            onChange={(slot) => handleChange(date, slot)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  list: { gap: space.lg },
  weekday: { flex: 1 },
  tile: { gap: space.xs, padding: 2 },
});
