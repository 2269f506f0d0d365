import { StyleSheet } from 'react-native';

import { space } from '../../theme';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Words } from '../Words';
import { useBoxStyles } from './boxStyles';

/** Looks like a field, and opens a picker. */
export function SelectBox({
  label,
  text,
  placeholder = 'Choose',
  icon,
  invalid,
  locked,
  ...props
}) {
  const box = useBoxStyles();
  return (
    <Tappable
      aria-label={`${label}: ${text || placeholder}${locked ? ', part of Pro' : ''}`}
      aria-haspopup={locked ? undefined : 'dialog'}
      style={[box.box, styles.select, invalid && box.invalid]}
      {...props}
    >
      {icon && <Icon name={icon} size={22} />}
      <Words variant="input" color={text ? 'ink' : 'inkSoft'} style={styles.text}>
        {text || placeholder}
      </Words>
      <Icon
        name={locked ? 'lock' : 'chevron-down'}
        size={22}
        color={locked ? 'proInk' : 'inkSoft'}
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  select: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
});
