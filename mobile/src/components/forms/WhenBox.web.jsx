import { unstable_createElement as createElement } from 'react-native-web';

import { space, useLargeText } from '../../theme';
import { useBoxStyles } from './boxStyles';

const INPUT = { width: '100%', boxSizing: 'border-box', borderStyle: 'solid' };
// A date cannot wrap, so large text takes its room from the padding.
const TIGHT = { paddingHorizontal: space.xs, letterSpacing: -1 };

/** The browser's own input, whose values are already 'YYYY-MM-DD' and 'HH:mm'. */
export function WhenBox({ mode, label, value, onChange, min, max, invalid }) {
  const box = useBoxStyles();
  const largeText = useLargeText();
  return createElement('input', {
    type: mode,
    'aria-label': label,
    'aria-invalid': invalid,
    value: value ?? '',
    min,
    // Without a maximum, the browser takes years of six digits.
    max: max ?? (mode === 'date' ? '9999-12-31' : undefined),
    onChange: (event) => onChange(event.target.value || null),
    style: [box.box, box.text, INPUT, largeText && TIGHT, invalid && box.invalid],
  });
}
