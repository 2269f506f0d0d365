import { unstable_createElement as createElement } from 'react-native-web';

import { lettering } from '../../theme';
import { useBoxStyles } from './boxStyles';

// A date cannot wrap, so its size is capped to fit a narrow phone.
const INPUT = {
  ...lettering('input', 1.6),
  width: '100%',
  boxSizing: 'border-box',
  borderStyle: 'solid',
};

/** The browser's own input, whose values are already 'YYYY-MM-DD' and 'HH:mm'. */
export function WhenBox({ mode, label, value, onChange, min, max, invalid }) {
  const box = useBoxStyles();
  return createElement('input', {
    type: mode,
    'aria-label': label,
    'aria-invalid': invalid,
    value: value ?? '',
    min,
    // Without a maximum, the browser takes years of six digits.
    max: max ?? (mode === 'date' ? '9999-12-31' : undefined),
    onChange: (event) => onChange(event.target.value || null),
    style: [box.box, box.text, INPUT, invalid && box.invalid],
  });
}
