import { memo, useState } from 'react';
import { View } from 'react-native';

import { Button, Column, Icon, Problem, RoundButton, Row, Words } from '..';
import { createStyles } from '../../theme';
import { longDay, relativeDay, timeOfInstant } from '../../utils/dates';
import { dotted } from '../../utils/words';
import { Bubble } from './Bubble';
import { isRideLine } from './messageWords';

const SENT = { mine: true, statusIcon: 'check', statusLabel: 'Sent by you' };

const UNSENT = {
  sending: { status: 'Sending', statusIcon: 'clock-outline' },
  failed: { status: 'Not sent yet', statusIcon: 'cloud-off-outline' },
  refused: { status: 'Not sent', statusIcon: 'alert-circle-outline' },
};

function Divider({ label, loud }) {
  const styles = useStyles();
  const line = <View style={[styles.line, loud && styles.loudLine]} />;
  return (
    <Row gap="md" style={styles.divider}>
      {line}
      <Words variant="caption" color={loud ? 'actionInk' : 'inkSoft'} level={2} centred>
        {label}
      </Words>
      {line}
    </Row>
  );
}

function RideLine({ text }) {
  const styles = useStyles();
  return (
    <Row style={styles.rideLine}>
      <Icon name="calendar-month-outline" size={18} color="actionInk" />
      <Words variant="small">{text}</Words>
    </Row>
  );
}

function Folded({ folded, children }) {
  const [opened, setOpened] = useState(false);
  if (!folded || opened) return children;
  return (
    <Button
      compact
      variant="soft"
      icon="eye-off-outline"
      label="May offend. Show"
      style={{ flexShrink: 1 }}
      onPress={() => setOpened(true)}
    />
  );
}

function StoredMessage({ message, mine, day, today, startsUnread, startsRun, inRoom, onOptions }) {
  const styles = useStyles();
  const { text, sender, createdAt } = message;
  const divider = dotted(startsUnread && 'New messages', day && relativeDay(day, today, longDay));
  const bubble = { text, linked: !inRoom, pointed: startsRun, status: timeOfInstant(createdAt) };
  const body = isRideLine(message) ? (
    <RideLine text={text} />
  ) : (
    <Bubble {...bubble} {...(mine && SENT)} />
  );
  return (
    <Column gap="xs" testID="message" style={startsRun ? styles.run : styles.inRun}>
      {divider ? <Divider label={divider} loud={startsUnread} /> : null}
      {inRoom && startsRun && !mine && (
        <Words variant="caption" color="brandInk" style={styles.name}>
          {sender.displayName}
        </Words>
      )}
      {mine ? (
        body
      ) : (
        <View style={styles.incoming}>
          <Folded key={message.id} folded={message.folded}>
            {body}
          </Folded>
          <RoundButton
            variant="plain"
            icon="dots-horizontal"
            label={`Block or report ${sender.displayName}`}
            aria-haspopup="dialog"
            onPress={() => onOptions(message)}
          />
        </View>
      )}
    </Column>
  );
}

// The list builds its rows afresh for each message. This keeps that from rendering them all.
export const MessageRow = memo(StoredMessage);

export function UnsentRow({ item: { id, state, payload, failure }, onRetry, onDiscard }) {
  const styles = useStyles();
  return (
    <Column gap="xs" testID="unsent" style={styles.inRun}>
      <Bubble mine text={payload.text} {...UNSENT[state]} />
      {state !== 'sending' && (
        <Row wrap style={styles.remedies}>
          {state === 'refused' && <Problem message={failure.message} />}
          <Button compact variant="plain" label="Delete" onPress={() => onDiscard(id)} />
          <Button
            compact
            variant="outline"
            icon="refresh"
            label="Retry"
            onPress={() => onRetry(id)}
          />
        </Row>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors, corners, space }) => ({
  rideLine: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corners.md,
    backgroundColor: colors.actionWash,
  },
  run: { paddingTop: space.md },
  inRun: { paddingTop: space.xs },
  divider: { paddingVertical: space.sm },
  line: { flexGrow: 1, height: 1, backgroundColor: colors.hairline },
  loudLine: { backgroundColor: colors.actionEdge },
  name: { paddingLeft: space.xs },
  incoming: { flexDirection: 'row', alignItems: 'center' },
  remedies: { justifyContent: 'flex-end' },
}));
