import { dayOf } from '@ski-buddy/rules';
import { StyleSheet } from 'react-native';

import { Avatar, Badge, Card, Column, CountDot, Row, Words } from '..';
import { useLargeText } from '../../theme';
import { dayAndMonth, relativeDay, timeOfInstant } from '../../utils/dates';
import { attributed, safeTextOf } from './messageWords';

export const CHAT_ICONS = { direct: 'account', resort: 'image-filter-hdr', pass: 'ticket-outline' };
export const ROOM_KINDS = { resort: 'Resort room', pass: 'Pass room' };

function previewOf({ type, lastMessage, open }, meId, draft) {
  if (draft && open) return `Draft: ${draft}`;
  if (!lastMessage)
    return ROOM_KINDS[type] ?? (open ? 'You are connected. Say hello.' : 'No messages');
  const mine = lastMessage.sender.id === meId;
  return mine || type !== 'direct' ? attributed(lastMessage, mine) : safeTextOf(lastMessage);
}

function whenOf({ createdAt }, today) {
  const day = dayOf(new Date(createdAt));
  return day === today ? timeOfInstant(createdAt) : relativeDay(day, today, dayAndMonth);
}

function flagOf({ open, planAwaitsMe }, unsent) {
  if (!open) return { label: 'Closed', icon: 'lock-outline' };
  if (unsent) return { label: 'Message not sent yet', icon: 'cloud-off-outline', tone: 'caution' };
  return planAwaitsMe && { label: 'Ride to confirm', icon: 'calendar-check', tone: 'warm' };
}

export function ChatRow({ chat, meId, today, draft, unsent, onPress }) {
  const { type, title, rider, unread, lastMessage } = chat;
  const largeText = useLargeText();
  const preview = previewOf(chat, meId, draft);
  const when = lastMessage && whenOf(lastMessage, today);
  const flag = flagOf(chat, unsent);

  return (
    <Card variant="snug" onPress={onPress}>
      <Row gap="md">
        {!largeText && <Avatar photo={rider?.photos[0]} icon={CHAT_ICONS[type]} />}
        <Column grow style={styles.lines}>
          <Row spread wrap={largeText}>
            <Words variant="subheading">{title}</Words>
            <Words variant="small" color="inkSoft" style={styles.when}>
              {when}
            </Words>
          </Row>
          <Row spread>
            <Words
              variant={unread ? 'label' : 'small'}
              color={unread ? 'ink' : 'inkSoft'}
              numberOfLines={largeText ? 2 : 1}
            >
              {preview}
            </Words>
            <CountDot count={unread} what="unread" />
          </Row>
          {flag && (
            <Row>
              <Badge {...flag} />
            </Row>
          )}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 3 },
  when: { flexShrink: 0 },
});
