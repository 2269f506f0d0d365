import { StyleSheet, View } from 'react-native';

import { Tappable } from '..';
import { createStyles } from '../../theme';

/**
 * A day drawn in shorthand, under the control that says it in full. For voice control, `label`
 * must hold the day as it is written in the drawing.
 */
export function DayButton({ label, style, children, ...control }) {
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={style}>
        {children}
      </View>
      <Tappable aria-label={label} style={styles.control} heldStyle={styles.held} {...control} />
    </View>
  );
}

const useStyles = createStyles(({ colors, corners }) => ({
  control: { ...StyleSheet.absoluteFillObject, borderRadius: corners.md },
  held: { backgroundColor: colors.panel, opacity: 0.3 },
}));
