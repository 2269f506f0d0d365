import { Platform, ScrollView, StyleSheet } from 'react-native';

import { Button, Problem, RoundButton, Row, TextBox } from '..';
import { sizes, space, type, useGutter, useTextScale } from '../../theme';

const QUICK_REPLIES = [
  'At the lift',
  '10 min late',
  'On my way',
  'Where are you?',
  'One more run',
  'Lunch?',
  'Done for today',
];

const ON_WEB = Platform.OS === 'web';
// Safari ends a composition before the Enter that confirms it, and tells only by this key code.
const INPUT_METHOD_KEY = 229;

/** One tap sends. They are full-size buttons, for gloves. */
export function QuickReplies({ onSay }) {
  const gutter = useGutter();
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Quick replies"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, marginHorizontal: -gutter }}
      contentContainerStyle={{ gap: space.sm, paddingHorizontal: gutter }}
    >
      {QUICK_REPLIES.map((reply) => (
        <Button key={reply} variant="soft" label={reply} onPress={() => onSay(reply)} />
      ))}
    </ScrollView>
  );
}

export function Composer({ draft, problem, canSend, onChange, onSend }) {
  // iOS does not measure the box again when code empties it, so an empty one is given its height.
  const oneLine = { height: type.input.lineHeight * useTextScale() + 2 * space.lg };

  // In a browser Enter sends, and Shift with it breaks the line. A phone's Enter only breaks it.
  function handleKeyPress(event) {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent;
    if (!ON_WEB || key !== 'Enter' || shiftKey || isComposing || keyCode === INPUT_METHOD_KEY)
      return;
    event.preventDefault();
    if (canSend) onSend();
  }

  return (
    <>
      <Problem message={problem} />
      <Row style={styles.row}>
        <TextBox
          multiline
          aria-label="Message"
          placeholder="Message"
          rows={ON_WEB ? 1 : undefined}
          value={draft}
          invalid={Boolean(problem)}
          onChangeText={onChange}
          onKeyPress={handleKeyPress}
          frameStyle={styles.box}
          style={[styles.input, Platform.OS === 'ios' && !draft && oneLine]}
        />
        <RoundButton
          variant="primary"
          icon="send"
          label="Send"
          disabled={!canSend}
          style={styles.send}
          onPress={onSend}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  box: { flex: 1 },
  input: { maxHeight: 140, paddingVertical: space.lg, ...(ON_WEB && { fieldSizing: 'content' }) },
  send: { width: sizes.control, height: sizes.control },
});
