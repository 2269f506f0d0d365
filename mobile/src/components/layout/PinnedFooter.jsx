import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, space, useGutter } from '../../theme';

export function PinnedFooter({ children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={[styles.footer, { paddingHorizontal: useGutter(), paddingBottom: bottom + space.md }]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: {
    gap: space.sm,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.panel,
  },
}));
