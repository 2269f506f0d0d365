import { useController } from 'react-hook-form';

import { ChipGroup } from '../ChipGroup';
import { ChoiceRows } from '../ChoiceRows';
import { Column } from '../Column';
import { SwitchRow } from '../SwitchRow';
import { Field, Problem } from './Field';
import { PickerBox } from './PickerBox';
import { WhenBox } from './WhenBox';

/** Binds a control that takes `label`, `value`, `onChange` and `invalid` to a form's field. */
export function BoundField({ as: Control, control, name, label, hint, aside, ...props }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} aside={aside} error={fieldState.error?.message}>
      <Control
        label={label}
        value={field.value}
        onChange={field.onChange}
        invalid={fieldState.invalid}
        {...props}
      />
    </Field>
  );
}

export const ChipsField = (props) => <BoundField as={ChipGroup} {...props} />;
export const RowsField = (props) => <BoundField as={ChoiceRows} {...props} />;
export const PickerField = (props) => <BoundField as={PickerBox} {...props} />;
export const DayField = (props) => <BoundField as={WhenBox} mode="date" {...props} />;
export const TimeField = (props) => <BoundField as={WhenBox} mode="time" {...props} />;

export function SwitchField({ control, name, ...row }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Column gap="xs">
      <SwitchRow value={field.value} onChange={field.onChange} {...row} />
      <Problem message={fieldState.error?.message} />
    </Column>
  );
}
