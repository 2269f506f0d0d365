import { View } from 'react-native';

import { createStyles } from '../../theme';

/** A page for one card, which needs no navigator. */
export function CentredPage({ children }) {
  const styles = useStyles();
  return (
    <View role="main" style={styles.page}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, space }) => ({
  page: { flex: 1, justifyContent: 'center', padding: space.xxl, backgroundColor: colors.page },
}));
