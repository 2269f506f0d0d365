import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';

import { corners, sizes, useTheme } from '../../theme';

/** Apple's own button, as its guidelines ask. */
export function AppleButton({ onPress }) {
  const { dark } = useTheme();
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthenticationButtonStyle[dark ? 'WHITE' : 'BLACK']}
      cornerRadius={corners.lg}
      style={{ height: sizes.control }}
      onPress={onPress}
    />
  );
}
