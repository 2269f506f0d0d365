import { countCharacters } from '@ski-buddy/rules';
import { useId } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Words } from '../Words';
import { Field } from './Field';
import { TextBox } from './TextBox';

function Counter({ text, limit }) {
  const count = countCharacters(text);
  return (
    <Words variant="small" color={count > limit ? 'alarmInk' : 'inkSoft'}>
      {count > limit ? `${count - limit} too many` : `${count} of ${limit}`}
    </Words>
  );
}

/** Anything but a whole number stays as it was typed, for the schema to say what is wrong. */
function wholeNumberFrom(typed) {
  const plain = typed.normalize('NFKC').trim();
  return /^\d+$/.test(plain) ? Number(plain) : plain || null;
}

/** `limit` shows a counter. With `numeric` the value is a whole number, or null when empty. */
export function TextField({ control, name, label, hint, limit, numeric, style, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const noteId = useId();
  const text = String(value ?? '');
  return (
    <Field
      label={label}
      hint={hint}
      error={error?.message}
      noteId={noteId}
      aside={limit && <Counter text={text} limit={limit} />}
    >
      <TextBox
        ref={ref}
        aria-label={label}
        aria-describedby={error || hint ? noteId : undefined}
        invalid={Boolean(error)}
        inputMode={numeric ? 'numeric' : undefined}
        value={text}
        onChangeText={(typed) => onChange(numeric ? wholeNumberFrom(typed) : typed)}
        onBlur={onBlur}
        style={[props.multiline && styles.tall, style]}
        {...props}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  tall: { minHeight: 120, textAlignVertical: 'top' },
});
