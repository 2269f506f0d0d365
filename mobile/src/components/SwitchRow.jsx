import { View } from 'react-native';

import { createStyles } from '../theme';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** The whole row is the switch, so it is drawn here: a native one would be a second control. */
export function SwitchRow({ value, onChange, ...props }) {
  const styles = useStyles();
  const toggle = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={[styles.knob, value && styles.knobOn]}>
        {value && <Icon name="check" size={16} color="onBand" />}
      </View>
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={Boolean(value)}
      onPress={() => onChange(!value)}
      end={toggle}
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors, corners }) => ({
  track: {
    width: 52,
    padding: 3,
    borderRadius: corners.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.well,
  },
  trackOn: {
    alignItems: 'flex-end',
    borderColor: colors.actionEdge,
    backgroundColor: colors.action,
  },
  knob: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.pill,
    backgroundColor: colors.outline,
  },
  knobOn: { backgroundColor: colors.onAction },
}));
