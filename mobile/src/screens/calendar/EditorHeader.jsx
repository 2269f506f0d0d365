import { StyleSheet } from 'react-native';

import { Button, Column, Icon, Row, Words } from '../../components';
import { dayRange } from '../../utils/dates';
import { useCanUndo } from './useMarkEditor';
import { useSaveState } from './useMarks';

const STATES = {
  blank: { icon: 'gesture-tap', color: 'actionInk', words: 'Tap the days you can ride' },
  saved: { icon: 'check-circle-outline', color: 'goodInk', words: 'Saved' },
  lost: { icon: 'calendar-alert', color: 'cautionInk', words: 'Some days were not saved' },
  saving: { icon: 'cloud-upload-outline', color: 'inkSoft', words: 'Saving…' },
  waiting: { icon: 'clock-outline', color: 'cautionInk', words: 'Waiting for signal' },
};

/** The window's dates, whether my edits have reached the server, and Undo. */
export function EditorHeader({ editor, days }) {
  const saveState = useSaveState();
  const canUndo = useCanUndo(editor);
  const blank = saveState === 'saved' && !canUndo && !days.some(({ saved }) => saved);
  const { icon, color, words } = STATES[blank ? 'blank' : saveState];
  const [today, lastDay] = [days[0].date, days.at(-1).date];
  return (
    <Row spread wrap>
      <Column style={styles.summary}>
        <Words variant="subheading" level={2}>
          {dayRange(today, lastDay)}
        </Words>
        <Row gap="xs" role="status">
          <Icon name={icon} size={15} color={color} />
          <Words variant="small" color={color}>
            {words}
          </Words>
        </Row>
      </Column>
      <Button
        compact
        repeatable
        variant="soft"
        icon="undo"
        label="Undo"
        disabled={!canUndo}
        onPress={() => editor.undo(today)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { maxWidth: '100%' },
});
