import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme';
import { isEcho } from '../doubleTap';

/** A tap closes the overlay. It is no control: keyboards and screen readers have the buttons. */
export function Scrim({ onPress }) {
  const { colors } = useTheme();
  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => isEcho(event) || onPress()}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    />
  );
}
