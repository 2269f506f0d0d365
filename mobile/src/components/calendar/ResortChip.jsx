import { useState } from 'react';

import { Chip, ResortSheet } from '..';

/** A resort picker, with `choices` from useResortChoices. */
export function ResortChip({ resort, choices, variant = 'band', locked, onLocked, onPick }) {
  const [open, setOpen] = useState(false);

  function handlePick(picked) {
    choices.remember(picked);
    onPick(picked);
  }

  return (
    <>
      <Chip
        variant={variant}
        icon="image-filter-hdr"
        endIcon="chevron-down"
        label={resort.name}
        aria-label={`${resort.name}, change resort${locked ? ', part of Pro' : ''}`}
        aria-haspopup={locked ? undefined : 'dialog'}
        locked={locked}
        onPress={locked ? onLocked : () => setOpen(true)}
      />
      <ResortSheet
        open={open}
        value={resort.id}
        finder={choices.finder}
        suggested={choices.suggested}
        onPick={handlePick}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
