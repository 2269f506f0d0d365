import { digitsOf, LIMITS } from '@ski-buddy/rules';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Row } from '../Row';
import { Words } from '../Words';
import { useBoxStyles } from '../forms/boxStyles';

const PLACES = Array.from({ length: LIMITS.codeDigits }, (_, place) => place);

/** A whole code that is pasted or autofilled replaces the digits that were there. */
function codeFrom(text, before) {
  const digits = digitsOf(text);
  const pasted = digits.length - before.length >= LIMITS.codeDigits;
  return pasted
    ? digits.slice(before.length).slice(0, LIMITS.codeDigits)
    : digits.slice(0, LIMITS.codeDigits);
}

/** One real input, so that paste, autofill and screen readers work, laid unseen over six boxes. */
export function CodeBoxes({ label, value, invalid, onChange }) {
  const box = useBoxStyles();
  const [focused, setFocused] = useState(false);
  const cursor = Math.min(value.length, LIMITS.codeDigits - 1);

  function handleText(text) {
    const code = codeFrom(text, value);
    if (code !== value) onChange(code);
  }

  return (
    <View>
      <Row aria-hidden style={styles.boxes}>
        {PLACES.map((place) => (
          <View
            key={place}
            style={[
              box.box,
              styles.digit,
              focused && place === cursor && box.focused,
              invalid && box.invalid,
            ]}
          >
            <Words variant="heading">{value[place]}</Words>
          </View>
        ))}
      </Row>
      <TextInput
        autoFocus
        caretHidden
        aria-label={label}
        aria-invalid={invalid}
        autoComplete="one-time-code"
        inputMode="numeric"
        value={value}
        selection={{ start: value.length, end: value.length }}
        onChangeText={handleText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { gap: 6 },
  digit: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 0,
    paddingVertical: 0,
    borderRadius: 14,
  },
  // iOS ignores touches on a view that is any fainter.
  input: { opacity: 0.02, color: 'transparent', fontSize: 16 },
});
