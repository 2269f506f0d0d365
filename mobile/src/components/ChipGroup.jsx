import { toggled } from '../utils/lists';
import { Chip } from './Chip';
import { Row } from './Row';

/** One choice, or with `multiple` a list of them. While `locked`, a press calls `onLocked`. */
export function ChipGroup({
  label,
  options,
  value,
  onChange,
  multiple,
  locked,
  onLocked,
  variant,
}) {
  const chosen = multiple ? (value ?? []) : [value];
  const choiceRole = multiple ? 'checkbox' : 'radio';

  function handlePress(option) {
    if (locked) onLocked();
    else onChange(multiple ? toggled(chosen, option.value) : option.value);
  }

  return (
    <Row wrap role={multiple || locked ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role={locked ? 'button' : choiceRole}
          label={option.label}
          icon={option.icon}
          disabled={option.disabled}
          selected={chosen.includes(option.value)}
          locked={locked}
          variant={variant}
          onPress={() => handlePress(option)}
        />
      ))}
    </Row>
  );
}
