import { useState } from 'react';

import { PickerSheet } from '../overlays/PickerSheet';
import { SelectBox } from './SelectBox';

/** A box that shows the chosen options, and opens a searchable list of them all. `query` loads them. */
export function PickerBox({ label, options, query, value, onChange, multiple, ...box }) {
  const [open, setOpen] = useState(false);
  const text = [value ?? []]
    .flat()
    .map((chosen) => options.find((option) => option.value === chosen)?.label ?? chosen)
    .join(', ');
  return (
    <>
      <SelectBox label={label} text={text} onPress={() => setOpen(true)} {...box} />
      <PickerSheet
        open={open}
        title={label}
        options={options}
        query={query}
        value={value}
        multiple={multiple}
        onChange={(picked) => onChange(picked)}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
