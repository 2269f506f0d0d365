import { StyleSheet } from 'react-native';

import { space, useLargeText } from '../../theme';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Words } from '../Words';
import { useBoxStyles } from './boxStyles';

/** Looks like a field, and opens a picker. */
export function SelectBox({ label, text, placeholder = 'Choose', icon, invalid, ...props }) {
  const box = useBoxStyles();
  const largeText = useLargeText();
  return (
    <Tappable
      aria-label={`${label}: ${text || placeholder}`}
      aria-haspopup="dialog"
      style={[box.box, styles.select, largeText && styles.tight, invalid && box.invalid]}
      {...props}
    >
      {icon && !largeText && <Icon name={icon} size={22} />}
      <Words variant="input" color={text ? 'ink' : 'inkSoft'} style={styles.text}>
        {text || placeholder}
      </Words>
      <Icon name="chevron-down" size={22} color="inkSoft" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  select: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  tight: { gap: 0, paddingHorizontal: space.sm },
  text: { flex: 1 },
});
