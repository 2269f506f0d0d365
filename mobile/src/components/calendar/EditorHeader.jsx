import { Button, Column, Icon, Row, Words } from '..';
import { useSaveState } from '../../hooks/useCalendar';
import { useCanUndo } from '../../hooks/useMarkEditor';
import { dayRange } from '../../utils/dates';

const STATES = {
  saved: { icon: 'check-circle-outline', color: 'goodInk', words: 'Saved' },
  saving: { icon: 'cloud-upload-outline', color: 'inkSoft', words: 'Saving…' },
  waiting: { icon: 'clock-outline', color: 'cautionInk', words: 'Waiting for signal' },
};

/** The window's dates, whether my edits have reached the server, and Undo. */
export function EditorHeader({ editor, dates }) {
  const { icon, color, words } = STATES[useSaveState()];
  return (
    <Row spread wrap>
      <Column>
        <Words variant="subheading" level={2}>
          {dayRange(dates[0], dates.at(-1))}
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
        variant="soft"
        icon="undo"
        label="Undo"
        disabled={!useCanUndo(editor)}
        onPress={() => editor.undo(dates[0])}
      />
    </Row>
  );
}
