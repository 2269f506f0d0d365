import { useState } from 'react';

import { ResortSheet } from '../ResortSheet';
import { BoundField } from './fields';
import { SelectBox } from './SelectBox';

function ResortBox({ label, value, onChange, onPick, invalid, resort, finder, suggested }) {
  const [open, setOpen] = useState(false);
  const [picked, setPicked] = useState(null);
  const shown = [picked, resort].find((known) => known?.id === value);

  function handlePick(next) {
    setPicked(next);
    onPick?.(next.id);
    onChange(next.id);
  }

  return (
    <>
      <SelectBox
        label={label}
        icon="image-filter-hdr"
        text={shown?.name}
        placeholder="Search resorts"
        invalid={invalid}
        onPress={() => setOpen(true)}
      />
      <ResortSheet
        open={open}
        title={label}
        value={value}
        finder={finder}
        suggested={suggested}
        onPick={handlePick}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

/** Its value is a resort's id. `resort` is the one that the form starts with. */
export const ResortField = (props) => <BoundField as={ResortBox} {...props} />;
