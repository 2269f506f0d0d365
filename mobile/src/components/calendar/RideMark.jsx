import { View } from 'react-native';

import { Avatar, Icon } from '..';
import { createStyles } from '../../theme';

/** A partner's photo on a day: ringed and ticked once confirmed, dashed with a clock until then. */
export function RideMark({ photo, confirmed, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, !confirmed && styles.proposed, style]}>
      <Avatar photo={photo} size={20} />
      <Icon
        name={confirmed ? 'check' : 'clock-outline'}
        size={13}
        color={confirmed ? 'goodInk' : 'cautionInk'}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, corners }) => ({
  mark: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 1,
    borderRadius: corners.pill,
    borderWidth: 1.5,
    borderColor: colors.goodInk,
    backgroundColor: colors.panel,
  },
  proposed: { borderStyle: 'dashed', borderColor: colors.cautionInk },
}));
