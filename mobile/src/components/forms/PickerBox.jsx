import { useState } from 'react';

import { PickerSheet } from '../overlays/PickerSheet';
import { SelectBox } from './SelectBox';

/** A box that shows the chosen options, and opens a searchable list of them all. */
export function PickerBox({ label, options, value, onChange, multiple, ...box }) {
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
        value={value}
        multiple={multiple}
        onChange={(picked) => onChange(picked)}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
