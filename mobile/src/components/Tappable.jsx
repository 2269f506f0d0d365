import { useId } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { sizes } from '../theme';
import { isEcho } from './doubleTap';

// react-native-web answers Space only on buttons, and Enter on everything but links.
const MISSING_KEYS = { checkbox: ' ', radio: ' ', switch: ' ', tab: ' ', link: 'Enter' };

/**
 * The base of every control: a role, a target for a gloved thumb, and a pressed look. A double tap
 * is one press, unless both taps are on the same `repeatable` control.
 */
export function Tappable({
  role = 'button',
  repeatable,
  onPress,
  style,
  heldStyle = styles.held,
  ...props
}) {
  const id = useId();

  function handlePress(event) {
    if (!isEcho(event, repeatable && id)) onPress(event);
  }

  function handleKeyDown(event) {
    if (event.key !== MISSING_KEYS[role] || props.disabled) return;
    event.preventDefault();
    onPress(event);
  }

  return (
    <Pressable
      role={role}
      onPress={handlePress}
      onKeyDown={handleKeyDown}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && heldStyle,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.target, minHeight: sizes.target },
  held: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
