import { Column } from './Column';
import { ChoiceRow } from './ListRow';

/** One choice among options `{ value, label, detail? }` that are too wordy for chips. */
export function ChoiceRows({ label, options, value, onChange }) {
  return (
    <Column role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <ChoiceRow
          key={option.value}
          title={option.label}
          detail={option.detail}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Column>
  );
}
