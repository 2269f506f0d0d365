import { Pressable, StyleSheet } from 'react-native';

import { sizes } from '../theme';

// react-native-web answers Space only on buttons, and Enter on everything but links.
const MISSING_KEYS = { checkbox: ' ', radio: ' ', switch: ' ', tab: ' ', link: 'Enter' };

/** The base of every control: a role, a target for a gloved thumb, and a pressed look. */
export function Tappable({ role = 'button', style, heldStyle = styles.held, ...props }) {
  function handleKeyDown(event) {
    if (event.key !== MISSING_KEYS[role] || props.disabled) return;
    event.preventDefault();
    props.onPress(event);
  }

  return (
    <Pressable
      role={role}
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
