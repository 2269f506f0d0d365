import { COUNTRY_NAMES, LANGUAGE_NAMES } from '@ski-buddy/rules';
import { StyleSheet } from 'react-native';

import { ChipGroup, ChipsField, Column, Field, PickerField, ProBadge, Row, TextField } from '..';
import {
  ABILITY_LABELS,
  GENDER_LABELS,
  INTEREST_LABELS,
  optionsOf,
  SPORT_LABELS,
} from '../../config/labels';

const { both, ...SINGLE_SPORTS } = SPORT_LABELS;
const { unspecified, ...STATED_GENDERS } = GENDER_LABELS;

const PAID_LABELS = {
  age: 'Age',
  gender: 'Gender',
  language: 'Language',
  interest: 'Interests',
  passId: 'Season pass',
  nationality: 'Nationality',
  experience: 'Experience',
};

function PaidFields({ control, passes }) {
  const number = { control, numeric: true, maxLength: 3, placeholder: 'Any' };
  const anyOf = (name, options) => ({
    control,
    name,
    options,
    label: PAID_LABELS[name],
    multiple: true,
  });
  const passOptions = (passes.data ?? []).map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      <Row gap="md" style={styles.ages}>
        <Column grow>
          <TextField {...number} name="minAge" label="Age from" />
        </Column>
        <Column grow>
          <TextField {...number} name="maxAge" label="Age up to" />
        </Column>
      </Row>
      <ChipsField {...anyOf('gender', optionsOf(STATED_GENDERS))} hint="As each rider states it." />
      <PickerField {...anyOf('language', optionsOf(LANGUAGE_NAMES))} placeholder="Any" />
      <ChipsField {...anyOf('interest', optionsOf(INTEREST_LABELS))} />
      <PickerField {...anyOf('passId', passOptions)} query={passes} placeholder="Any" />
      <PickerField {...anyOf('nationality', optionsOf(COUNTRY_NAMES))} placeholder="Any" />
      <TextField {...number} name="minExperience" label="Years on snow, at least" />
    </>
  );
}

/** The fields of a form made with `filterFormSchema`. While `locked`, paid ones call `onLocked`. */
export function FilterFields({ control, passes, locked, onLocked }) {
  return (
    <>
      <ChipsField
        control={control}
        name="ability"
        label="Ability"
        options={optionsOf(ABILITY_LABELS)}
        multiple
      />
      <ChipsField
        control={control}
        name="sport"
        label="Sport"
        hint="Riders who do both show under either."
        options={optionsOf(SINGLE_SPORTS)}
        multiple
      />
      {locked ? (
        <Field label="More filters" aside={<ProBadge />}>
          <ChipGroup
            label="More filters"
            options={optionsOf(PAID_LABELS)}
            locked
            onLocked={onLocked}
          />
        </Field>
      ) : (
        <PaidFields control={control} passes={passes} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  ages: { alignItems: 'flex-start' },
});
