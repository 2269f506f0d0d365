import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsFocused } from '../../services/navigation';
import { useTheme } from '../../theme';
import { OfflineBanner } from './OfflineBanner';
import { useArrival } from './useArrival';
import { useHiddenWhenCovered } from './useHiddenWhenCovered';

/** What every screen has: the page, a strip behind the status bar, and the offline banner. */
export function ScreenFrame({ title, topColor = 'page', children }) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const current = useIsFocused();
  const arrival = useArrival(title);
  const hidden = useHiddenWhenCovered();
  return (
    <View
      role="main"
      {...arrival}
      style={[{ flex: 1, backgroundColor: colors.page }, arrival?.style, hidden]}
    >
      {current && <StatusBar style={topColor === 'band' ? 'light' : 'auto'} />}
      <View style={{ height: top, backgroundColor: colors[topColor] }} />
      {current && <OfflineBanner />}
      {children}
    </View>
  );
}
