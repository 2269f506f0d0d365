import { dayOf } from '@ski-buddy/rules';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Column, IconTile, RoundButton, Row, Tappable, Words } from '..';
import { NEWS_LOOKS } from '../../config/labels';
import { useDateIn } from '../../context/time';
import { space, useLargeText } from '../../theme';
import { relativeDay, timeOfInstant } from '../../utils/dates';
import { dotted } from '../../utils/words';

export function NoticeCard({ notice: { kind, text, createdAt }, isNew, onOpen, onDismiss }) {
  const { title, icon, tone } = NEWS_LOOKS[kind];
  const day = relativeDay(dayOf(new Date(createdAt)), useDateIn());
  const Box = onOpen ? Tappable : View;
  return (
    <Card variant="snug" role="group" aria-label={title} style={styles.card}>
      <Box onPress={onOpen} style={styles.body}>
        {!useLargeText() && <IconTile icon={icon} tone={tone} size={40} />}
        <Column grow gap="xs">
          <Row wrap>
            <Words variant="strong">{title}</Words>
            {isNew && <Badge label="New" tone="warm" />}
          </Row>
          <Words variant="small">{text}</Words>
          <Words variant="small" color="inkSoft">
            {dotted(day, timeOfInstant(createdAt))}
          </Words>
        </Column>
      </Box>
      <RoundButton
        variant="plain"
        icon="close"
        label="Dismiss"
        style={styles.dismiss}
        onPress={onDismiss}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: 0 },
  body: { flex: 1, flexDirection: 'row', gap: space.md },
  dismiss: { marginTop: -space.md, marginRight: -space.md },
});
