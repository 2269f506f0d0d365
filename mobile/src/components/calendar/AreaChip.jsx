import { Chip } from '..';

/** Narrows lists from a resort's whole area to the resort, and widens them again. */
export function AreaChip({ resort: { area }, scope, setScope, variant }) {
  if (!area) return null;
  const whole = scope === 'area';
  return (
    <Chip
      role="checkbox"
      variant={variant}
      label={`All of ${area.name}`}
      selected={whole}
      onPress={() => setScope(whole ? 'resort' : 'area')}
    />
  );
}
