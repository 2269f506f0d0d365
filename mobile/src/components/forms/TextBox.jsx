import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { space, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { useBoxStyles } from './boxStyles';

/** A bare text input, which needs an `aria-label`. In a form, use TextField. */
export function TextBox({ icon, invalid, style, frameStyle, onFocus, onBlur, ...props }) {
  const { colors } = useTheme();
  const box = useBoxStyles();
  const [focused, setFocused] = useState(false);

  function handleFocus(event) {
    setFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.frame, frameStyle]}>
      <TextInput
        aria-invalid={invalid}
        placeholderTextColor={colors.inkSoft}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[
          box.box,
          box.text,
          styles.input,
          icon && styles.afterIcon,
          focused && box.focused,
          invalid && box.invalid,
          style,
        ]}
        {...props}
      />
      {icon && <Icon name={icon} size={22} color="inkSoft" style={styles.icon} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  input: { outlineWidth: 0, outlineStyle: 'solid' },
  afterIcon: { paddingLeft: 48 },
  icon: { position: 'absolute', left: space.lg, pointerEvents: 'none' },
});
